import * as healthService from '../services/healthService.js';

export function getLiveness(_req, res) {
  res.json({ status: 'ok' });
}

export async function getReadiness(req, res) {
  await healthService.assertReady(req.context);
  res.json({ status: 'ok' });
}
