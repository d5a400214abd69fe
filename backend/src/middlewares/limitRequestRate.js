import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createRateLimitError } from '../errors.js';
import { getClientNetwork } from '../utils/clientNetwork.js';

/** Limits the requests of each session, gateway key or anonymous address to this process. */
export function limitRequestRate(requestsPerMinute) {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return (req, _res, next) => {
    limiter.consume(req.auth.sessionId ?? req.auth.gatewayKeyId ?? getClientNetwork(req)).then(
      () => next(),
      ({ msBeforeNext }) => next(createRateLimitError(msBeforeNext)),
    );
  };
}
