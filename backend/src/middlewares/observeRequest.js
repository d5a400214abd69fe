function selectLogLevel(req, status) {
  if (status >= 400) {
    return status >= 500 ? 'error' : 'info';
  }
  // Successful polls and uploads arrive thousands of times a second; the metrics count them.
  return req.method === 'GET' || req.auth.gatewayKeyId ? 'debug' : 'info';
}

/** Logs and measures each response. Headers, URLs and bodies can hold secrets and are left out. */
export function observeRequest(req, res, next) {
  const startedAtMs = performance.now();
  res.on('finish', () => {
    const { logger, metrics } = req.context;
    const durationMs = performance.now() - startedAtMs;
    const operation = req.openapi?.schema.operationId ?? 'unmatched';
    const status = res.statusCode;
    metrics.requestDuration.observe({ operation, status }, durationMs / 1000);

    const level = selectLogLevel(req, status);
    if (logger.isLevelEnabled(level)) {
      const entry = {
        operation,
        status,
        durationMs: Math.round(durationMs),
        address: req.ip,
        userId: req.auth?.userId,
        siteId: req.auth?.siteId,
        errorCode: res.locals.errorCode,
      };
      logger[level](entry, 'Request answered');
    }
  });
  next();
}
