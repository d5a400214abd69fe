import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { validatePassword } from '../src/account.js';

describe('validatePassword', () => {
  for (const length of [10, 128]) {
    it(`accepts ${length} characters`, () => {
      assert.equal(validatePassword('ї'.repeat(length)), null);
    });
  }

  for (const length of [9, 129]) {
    it(`rejects ${length} characters`, () => {
      assert.equal(validatePassword('ї'.repeat(length)).code, 'PASSWORD_LENGTH');
    });
  }

  it('counts a surrogate pair as one character', () => {
    assert.equal(validatePassword('🔋'.repeat(9)).code, 'PASSWORD_LENGTH');
  });
});
