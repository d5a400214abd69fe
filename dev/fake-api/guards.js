import { RequestError } from '@komora/backend/src/errors.js';

/** Returns an error that the server answers as `{error: {code, message, details}}`. */
export function createHttpError(status, code, details = {}) {
  return new RequestError(status, code, code, details);
}

/** Throws a domain rule's `{code, params}` result, if there is one, with `status`. */
export function rejectViolation(violation, status = 422) {
  if (violation) {
    throw createHttpError(status, violation.code, violation.params);
  }
}

export function getRole(site, userId) {
  return site.members.find(member => member.userId === userId)?.role;
}

export function listUserSites(state, userId) {
  return state.sites.filter(site => getRole(site, userId));
}

/** Converts a site of `state.sites` to the API's Site, as `userId` sees it. */
export function serializeSite(site, userId) {
  const { members, ...fields } = site;
  return { ...fields, role: getRole(site, userId) };
}

export function serializeUser({ password, ...fields }) {
  return fields;
}

/** Sets `request.session` and `request.user`, or answers 401. */
export function authenticateUser({ state }) {
  return (request, _response, next) => {
    request.session = state.sessions.find(
      session => request.get('authorization') === `Bearer ${session.accessToken}`,
    );
    if (!request.session) {
      throw createHttpError(401, 'UNAUTHENTICATED');
    }
    request.user = state.users.find(user => user.id === request.session.userId);
    next();
  };
}

/** Sets `request.site` and `request.role`. Answers 404 to a non-member, 403 to a viewer's write. */
export function authorizeSite({ state }) {
  return (request, _response, next) => {
    const sites = listUserSites(state, request.user.id);
    request.site = sites.find(site => site.id === request.params.siteId);
    if (!request.site) {
      throw createHttpError(404, 'NOT_FOUND');
    }
    request.role = getRole(request.site, request.user.id);
    if (request.method !== 'GET' && (request.role === 'viewer' || state.isControlForbidden)) {
      throw createHttpError(403, 'FORBIDDEN');
    }
    next();
  };
}
