import { SECOND_MS } from '@komora/domain/time';
import { updatesSchema } from './updatesSchema.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
// The backend holds a long poll for up to 25 s.
const LONG_POLL_TIMEOUT_MS = 30 * SECOND_MS;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function parseBackendUrl(backendUrl = '') {
  const url = URL.parse(backendUrl);
  const isLoopbackHttp = url?.protocol === 'http:' && LOOPBACK_HOSTNAME_PATTERN.test(url.hostname);
  if (url?.protocol !== 'https:' && !isLoopbackHttp) {
    throw new Error(
      `GATEWAY_BACKEND_URL must start with https:// (http:// only on loopback), received "${backendUrl}"`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

function parseGatewayKey(gatewayKey = '') {
  // An invalid header value would make fetch() copy the key into its error message.
  if (!/^[\x21-\x7e]+$/.test(gatewayKey.trim())) {
    throw new Error('GATEWAY_KEY must be set to the key of this site, as one ASCII word');
  }
  return gatewayKey.trim();
}

/**
 * Returns the calls of the gateway protocol. An HTTP failure rejects with an error that has
 * `status`. Aborting `signal` cancels every request.
 */
export function createBackendConnection({ backendUrl, gatewayKey, signal }) {
  const baseUrl = parseBackendUrl(backendUrl);
  const authorization = `Bearer ${parseGatewayKey(gatewayKey)}`;

  async function sendRequest(path, { body, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    signal?.throwIfAborted();
    // On Node 20, AbortSignal.any() loses a timeout signal to garbage collection.
    const request = new AbortController();
    const abortRequest = () => request.abort(new Error(`${path} timed out or was cancelled`));
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(baseUrl + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: request.signal,
      });
      const text = await response.text();
      if (!response.ok) {
        const error = new Error(`${path} answered ${response.status}: ${text.slice(0, 300)}`);
        throw Object.assign(error, { status: response.status });
      }
      return text;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function requestUpdates(path, timeoutMs) {
    const text = await sendRequest(path, { timeoutMs });
    return updatesSchema.validateSync(JSON.parse(text), { strict: true });
  }

  return {
    fetchConfig: timeoutMs => requestUpdates('/gateway/config', timeoutMs),
    pollUpdates: configVersion =>
      requestUpdates(`/gateway/updates?configVersion=${configVersion}`, LONG_POLL_TIMEOUT_MS),
    sendSamples: samples => sendRequest('/gateway/telemetry', { body: { samples } }),
    sendAlarms: alarms => sendRequest('/gateway/alarms', { body: { alarms } }),
    sendSlotResults: results => sendRequest('/gateway/slot-results', { body: { results } }),
    sendCommandResult: ({ commandId, ...result }) =>
      sendRequest(`/gateway/commands/${commandId}/result`, { body: result }),
  };
}
