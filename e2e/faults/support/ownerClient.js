import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';
import { COMMAND_TIMEOUT_MS } from '@komora/domain/commands';
import { toIsoString } from '@komora/domain/time';

export const CHARGE_COMMAND = { type: 'charge', powerKW: 3, durationMin: 30 };
export const STOP_COMMAND = { type: 'setMode', mode: 'selfConsumption' };

/** Returns the API calls that the owner's app makes. */
export function createOwnerClient({ getBackendUrl, owner, site }) {
  const sitePath = `/sites/${site.id}`;

  async function sendRequest(path, body) {
    const response = await fetch(getBackendUrl() + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${owner.getToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    assert.ok(response.ok, `${path} answered ${response.status}: ${JSON.stringify(reply)}`);
    return reply;
  }

  function waitForReply(path, isExpected) {
    return waitUntil(async () => {
      const reply = await sendRequest(path);
      return isExpected(reply) && reply;
    });
  }

  function postCommand(fields, lifetimeMs = COMMAND_TIMEOUT_MS) {
    const expiresAt = toIsoString(Date.now() + lifetimeMs);
    return sendRequest(`${sitePath}/commands`, { id: randomUUID(), expiresAt, ...fields });
  }

  function waitForResolution({ id }) {
    return waitForReply(`/commands/${id}`, ({ status }) => status !== 'pending');
  }

  /** Resolves to the first telemetry that was read after this call and satisfies `isExpected`. */
  function waitForTelemetry(isExpected = () => true) {
    const startMs = Date.now();
    return waitForReply(
      `${sitePath}/telemetry`,
      telemetry => Date.parse(telemetry.ts) > startMs && isExpected(telemetry),
    );
  }

  /** Resolves to all alarms with `code`, once there is one. */
  async function waitForAlarms(code) {
    const hasCode = alarm => alarm.code === code;
    const { items } = await waitForReply('/alarms', page => page.items.some(hasCode));
    return items.filter(hasCode);
  }

  return {
    postCommand,
    waitForResolution,
    runCommand: async fields => waitForResolution(await postCommand(fields)),
    waitForTelemetry,
    waitForAlarms,
  };
}
