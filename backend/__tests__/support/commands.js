import { randomUUID } from 'node:crypto';
import { getGatewayTopic } from '../../src/repositories/gatewayConfigRepository.js';
import { storeSamples } from '../../src/services/telemetryService.js';
import { createTestSite } from './builders.js';
import { waitUntil } from './concurrency.js';
import { buildSample } from './samples.js';

export function buildCommand(overrides) {
  return { id: randomUUID(), type: 'charge', powerKW: 3, durationMin: 30, ...overrides };
}

/** Creates a site whose latest sample admits commands. */
export async function createOnlineSite(context, sampleOverrides) {
  const testSite = await createTestSite(context);
  const samples = [buildSample(context.clock.now(), sampleOverrides)];
  await storeSamples(context, { siteId: testSite.site.id, samples });
  return testSite;
}

/** Opens the gateway's long poll on `replica` and returns `{response}`, a promise, once it waits. */
export async function openGatewayPoll({ context, requestAs }, { site, gateway }) {
  const { notifier, pool } = context;
  const response = Promise.resolve(requestAs(gateway).get('/gateway/updates?configVersion=1'));
  await waitUntil(
    () =>
      notifier.countSubscribers(getGatewayTopic(site.id)) > 0 && pool.idleCount === pool.totalCount,
  );
  return { response };
}
