import express from 'express';
import { middleware as validateAgainstOpenApi } from 'express-openapi-validator';
import { OPENAPI_VALIDATOR_OPTIONS } from './config/openApi.js';
import { authenticateRequest } from './middlewares/authenticateRequest.js';
import { authorizeRequest } from './middlewares/authorizeRequest.js';
import { limitRequestRate } from './middlewares/limitRequestRate.js';
import { observeRequest } from './middlewares/observeRequest.js';
import { parseJsonBody } from './middlewares/parseJsonBody.js';
import { rejectUnstorableValues } from './middlewares/rejectUnstorableValues.js';
import { sendError } from './middlewares/sendError.js';
import { setSecurityHeaders } from './middlewares/setSecurityHeaders.js';
import { verifyUserSession } from './middlewares/verifyUserSession.js';
import { routers } from './routes/routers.js';

export function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.request.context = context;
  app.set('trust proxy', context.config.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(observeRequest);
  app.use(setSecurityHeaders);
  app.use(authenticateRequest);
  app.use(limitRequestRate(context.config.requestsPerMinute));
  app.use(verifyUserSession);
  app.use(parseJsonBody);
  app.use(validateAgainstOpenApi({ ...OPENAPI_VALIDATOR_OPTIONS, validateResponses }));
  app.use(authorizeRequest);
  app.use(rejectUnstorableValues);
  app.use(routers);
  app.use(sendError);
  return app;
}
