import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createOnlineSite } from '../support/commands.js';
import { operations, sendExample } from '../support/openApiOperations.js';
import { createSiteResources } from '../support/siteResources.js';
import { startTestBackend } from '../support/testBackend.js';

// Most of these pass a JSON Schema type or format, but not JavaScript's Date or PostgreSQL.
const EXTREME_VALUES = [
  null,
  -1,
  1e308,
  5e-324,
  true,
  {},
  '',
  'a\0',
  '\ud800',
  '__proto__',
  'Infinity',
  '2026-12-31T23:59:60Z',
  '2026-01-15T12:00:00+02',
  '2026-01-15T12:00:00+23:00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
];

const { context, requestAs, stop } = await startTestBackend();
after(stop);

/** Lists `{path, value}` for each copy of `value` in which one field holds an extreme value. */
function listMutations(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const replacements = EXTREME_VALUES.map(extremeValue => ({ path: [], value: extremeValue }));
  return Object.keys(value).flatMap(key =>
    [...replacements, ...listMutations(value[key])].map(mutation => ({
      path: [key, ...mutation.path],
      value: Object.assign(structuredClone(value), { [key]: mutation.value }),
    })),
  );
}

function listMutatedRequests(operation) {
  const { exampleBody, exampleQuery, queryNames } = operation;
  const fullQuery = Object.fromEntries(queryNames.map(name => [name, exampleQuery[name]]));
  return Object.entries({ exampleBody, exampleQuery: fullQuery }).flatMap(([part, example]) =>
    listMutations(example).map(({ path, value }) => ({
      field: path.join('.'),
      request: { ...operation, [part]: value },
    })),
  );
}

function isExpectedResponse({ status, body }, field) {
  return status === 400 ? body.error.details.field?.startsWith(field) : status < 500;
}

describe('an extreme value causes no server error, and a 400 names its field', () => {
  for (const operation of operations.filter(entry => listMutatedRequests(entry).length > 0)) {
    it(operation.title, async () => {
      const home = await createOnlineSite(context, { mode: 'arbitrage' });
      const resourceIds = await createSiteResources(context, home);
      const agent = requestAs(operation.accessRule === 'gateway' ? home.gateway : home.owner);

      const failures = [];
      for (const { field, request } of listMutatedRequests(operation)) {
        const response = await sendExample(agent, request, resourceIds);
        if (!isExpectedResponse(response, field)) {
          failures.push(
            `${JSON.stringify(request.exampleBody ?? request.exampleQuery)}: ${response.text}`,
          );
        }
      }

      assert.deepEqual(failures, []);
    });
  }
});
