import { loadEnvironment, readConfig } from '../config/env.js';
import { closeContext, createContext } from '../context.js';
import { createLogger } from '../logger.js';
import { getSite } from '../services/siteService.js';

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

/** Like `withContext`, for a command whose first argument must be the id of an existing site. */
export function withSite(action) {
  return withContext(async (context, siteId, ...otherArguments) => {
    await getSite(context, { siteId });
    await action(context, siteId, ...otherArguments);
  });
}
