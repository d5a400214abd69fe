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
  '',
  'a\0',
  '\ud800',
  '__proto__',
  '2026-12-31T23:59:60Z',
  '2026-01-15T12:00:00+02',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
];

const { context, requestAs, stop } = await startTestBackend();
after(stop);

/** Lists the copies of `value` in which one field, at any depth, holds an extreme value. */
function listMutations(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.keys(value).flatMap(key =>
    [...EXTREME_VALUES, ...listMutations(value[key])].map(fieldValue =>
      Object.assign(structuredClone(value), { [key]: fieldValue }),
    ),
  );
}

function listMutatedRequests(operation) {
  return ['exampleBody', 'exampleQuery'].flatMap(part =>
    listMutations(operation[part]).map(mutation => ({ ...operation, [part]: mutation })),
  );
}

describe('an extreme value in any field causes no server error', () => {
  for (const operation of operations.filter(entry => listMutatedRequests(entry).length > 0)) {
    it(operation.title, async () => {
      const home = await createOnlineSite(context, { mode: 'arbitrage' });
      const resourceIds = await createSiteResources(context, home);
      const agent = requestAs(operation.accessRule === 'gateway' ? home.gateway : home.owner);

      const failedInputs = [];
      for (const request of listMutatedRequests(operation)) {
        if ((await sendExample(agent, request, resourceIds)).serverError) {
          failedInputs.push(JSON.stringify(request.exampleBody ?? request.exampleQuery));
        }
      }

      assert.deepEqual(failedInputs, []);
    });
  }
});
