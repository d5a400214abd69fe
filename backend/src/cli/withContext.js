import { loadEnvironment, readConfig } from '../config/env.js';
import { closeContext, createContext } from '../context.js';
import { createLogger } from '../logger.js';

/** Wraps a commander action that needs the database: `action(context, ...arguments, options)`. */
export function withContext(action) {
  return async (...actionArguments) => {
    const config = readConfig(loadEnvironment());
    // Standard output is reserved for the command's result.
    const context = createContext({ config, logger: createLogger('warn', process.stderr) });
    try {
      await action(context, ...actionArguments);
    } finally {
      await closeContext(context);
    }
  };
}
