import { createNotFoundError, createUnauthenticatedError, RequestError } from '../errors.js';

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

function assertAccess({ gatewayKeyId, sessionId, role }, accessRule) {
  const credentialId = accessRule === 'gateway' ? gatewayKeyId : sessionId;
  if (!credentialId) {
    throw createUnauthenticatedError();
  }
  if (accessRule !== 'gateway' && accessRule !== 'user') {
    assertSiteRole(role, accessRule);
  }
}

/** Enforces the operation's `x-access` rule of openapi.yaml; an operation without one admits nobody. */
export function authorizeRequest(req, _res, next) {
  const accessRule = req.openapi.schema['x-access'];
  if (accessRule !== 'public') {
    assertAccess(req.auth, accessRule);
  }
  next();
}
