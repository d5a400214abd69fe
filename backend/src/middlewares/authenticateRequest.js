import { verifyAccessToken } from '../services/accessTokenService.js';
import { authenticateGateway } from '../services/gatewayKeyService.js';

const PUBLIC_PATH_PATTERN = /^\/(auth|health)\//;

/**
 * Sets `req.auth` from the bearer token before the body is read: `{userId, sessionId}` for a user,
 * `{gatewayKeyId, siteId}` for a gateway, `{}` on a public path.
 */
export async function authenticateRequest(req, _res, next) {
  const token = req.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
  if (PUBLIC_PATH_PATTERN.test(req.path)) {
    req.auth = {};
  } else if (req.path.startsWith('/gateway/')) {
    req.auth = await authenticateGateway(req.context, token);
  } else {
    req.auth = verifyAccessToken(req.context, token);
  }
  next();
}
