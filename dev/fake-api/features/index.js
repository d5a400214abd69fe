import { accessFeature } from './accessFeature.js';
import { alertFeature } from './alertFeature.js';
import { commandFeature } from './commandFeature.js';
import { historyFeature } from './historyFeature.js';
import { outageFeature } from './outageFeature.js';
import { pushFeature } from './pushFeature.js';
import { scheduleFeature } from './scheduleFeature.js';
import { sessionFeature } from './sessionFeature.js';
import { siteFeature } from './siteFeature.js';

/**
 * Each member of a feature is optional, and `context` is `{state, clock}`.
 * - `buildState(context)` returns the feature's keys of `state`, at start and on reset.
 * - `advanceState(context)` runs before each request and after each scenario.
 * - `addRoutes(router, context)` adds routes behind the user and site guards.
 * - `scenarios` lists `{id, label, group, run(context, {site, body})}`.
 */
export const FEATURES = [
  sessionFeature,
  siteFeature,
  commandFeature,
  accessFeature,
  historyFeature,
  outageFeature,
  scheduleFeature,
  pushFeature,
  alertFeature,
];
