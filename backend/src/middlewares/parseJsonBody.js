import express from 'express';

const parseGatewayBody = express.json({ limit: '1mb' });
const parseUserBody = express.json({ limit: '32kb' });

/** Only an authenticated gateway, which uploads batches, may send a large body. */
export function parseJsonBody(req, res, next) {
  const parseBody = req.auth.gatewayKeyId ? parseGatewayBody : parseUserBody;
  parseBody(req, res, next);
}
