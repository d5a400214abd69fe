import axios from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

// The TLS proxy answers with these while the backend is down.
const PROXY_FAILURE_STATUSES = [502, 503, 504];

/** Returns `sendRequest`, which sends one pinned request and resolves to the response body. */
export function createTransport({ config, tlsPinning }, { onServerReply, onConnectionFailure }) {
  const client = axios.create({
    baseURL: config.apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
    withCredentials: false,
  });

  function reportConnectionFailure(kind, fields) {
    onConnectionFailure(kind);
    return new ApiError({ kind, ...fields });
  }

  async function fetchResponse({ signal, ...request }) {
    // iOS applies the axios timeout to idle time only, so the total time needs its own deadline.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const deadlineTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    const mismatchCount = tlsPinning.getMismatchCount();
    try {
      return await client.request({ ...request, signal: controller.signal });
    } catch {
      if (signal?.aborted) {
        throw new ApiError({ kind: 'cancelled' });
      }
      const isPinMismatch = await tlsPinning.hasMismatchSince(mismatchCount);
      throw reportConnectionFailure(isPinMismatch ? 'pinMismatch' : 'unreachable');
    } finally {
      clearTimeout(deadlineTimer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async function sendRequest(request) {
    try {
      await tlsPinning.initialize();
    } catch {
      throw reportConnectionFailure('pinMismatch', { code: 'PINNING_UNAVAILABLE' });
    }
    if (request.signal?.aborted) {
      throw new ApiError({ kind: 'cancelled' });
    }

    const { status, headers, data } = await fetchResponse(request);
    if (PROXY_FAILURE_STATUSES.includes(status)) {
      throw reportConnectionFailure('unreachable', { status });
    }
    onServerReply({ serverTimeMs: Date.parse(headers.date) || null });
    if (status >= 300) {
      const { code, details } = data?.error ?? {};
      throw new ApiError({ kind: 'http', status, code, details });
    }
    return data;
  };
}
