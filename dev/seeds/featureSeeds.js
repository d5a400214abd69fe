import { alertSeed } from './alertSeed.js';
import { historySeed } from './historySeed.js';
import { outageSeed } from './outageSeed.js';
import { scheduleSeed } from './scheduleSeed.js';

/**
 * What each feature adds to the stack, in order. Both functions are optional:
 * - `startSources({clock})` starts fake official sources and resolves to `{env, scenarios, close}`;
 * - `seedData(context, {users, sites})` runs on every start, so it must be idempotent.
 */
export const FEATURE_SEEDS = {
  history: historySeed,
  outages: outageSeed,
  schedule: scheduleSeed,
  alerts: alertSeed,
};
