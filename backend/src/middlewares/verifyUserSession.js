import { verifySession } from '../services/deviceSessionService.js';

const SITE_PATH_PATTERN = /^\/sites\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\//i;

/**
 * Refuses a revoked session before the request is read or validated. The same query finds the
 * user's membership of the site in the path, and adds it to `req.auth` as `siteId` and `role`.
 */
export async function verifyUserSession(req, _res, next) {
  const { userId, sessionId } = req.auth;
  if (sessionId) {
    const siteId = req.path.match(SITE_PATH_PATTERN)?.[1];
    const membership = await verifySession(req.context, { ...req.auth, siteId });
    req.auth = { userId, sessionId, ...membership };
  }
  next();
}
