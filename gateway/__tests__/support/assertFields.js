import assert from 'node:assert/strict';

/** Asserts that `actual` has the fields of `expected`, and ignores its other fields. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map(field => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
