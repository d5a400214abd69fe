import { createNotFoundError, createUnauthenticatedError, RequestError } from '../errors.js';
import { verifySession } from '../services/deviceSessionService.js';

const ROLES_BY_ACCESS_RULE = {
  siteMember: ['owner', 'operator', 'viewer'],
  siteController: ['owner', 'operator'],
  siteOwner: ['owner'],
};

function assertSiteRole(role, accessRule) {
  if (!role) {
    throw createNotFoundError('Site');
  }
  if (!ROLES_BY_ACCESS_RULE[accessRule]?.includes(role)) {
    throw new RequestError(403, 'FORBIDDEN', `Role ${role} may not perform this operation`);
  }
}

async function authorizeUser({ context, auth, openapi }, accessRule) {
  const { siteId, role } = await verifySession(context, {
    ...auth,
    siteId: openapi.pathParams.siteId,
  });
  if (accessRule !== 'user') {
    assertSiteRole(role, accessRule);
  }
  return { userId: auth.userId, sessionId: auth.sessionId, siteId, role };
}

/**
 * Enforces the operation's `x-access` rule of openapi.yaml; an operation without one admits nobody.
 * The site rules add `siteId` and `role` to `req.auth`.
 */
export async function authorizeRequest(req, _res, next) {
  const accessRule = req.openapi.schema['x-access'];
  if (accessRule === 'gateway') {
    if (!req.auth.gatewayKeyId) {
      throw createUnauthenticatedError();
    }
  } else if (accessRule !== 'public') {
    req.auth = await authorizeUser(req, accessRule);
  }
  next();
}
