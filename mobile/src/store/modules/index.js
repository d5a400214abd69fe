import accessModule from './accessModule';
import alertsModule from './alertsModule';
import coreModule from './coreModule';
import historyModule from './historyModule';
import outagesModule from './outagesModule';
import scheduleModule from './scheduleModule';

// A module lists what one feature adds to the store. Each of the four keys is optional.
const MODULES = [
  coreModule,
  accessModule,
  historyModule,
  alertsModule,
  outagesModule,
  scheduleModule,
];

export const REDUCERS = Object.assign({}, ...MODULES.map(module => module.reducers));
export const RESOURCES = MODULES.flatMap(module => module.resources ?? []);

/** Options for the listener middleware's `startListening`. */
export const LISTENERS = MODULES.flatMap(module => module.listeners ?? []);

/** Thunk creators that each background fetch dispatches. */
export const BACKGROUND_TASKS = MODULES.flatMap(module => module.backgroundTasks ?? []);
