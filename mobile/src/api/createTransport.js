import axios from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** A request gets this far past its timeout only when the system has suspended the app. */
export const SUSPENDED_REQUEST_AGE_MS = 15_000;

// The TLS proxy answers with these while the backend is down.
const PROXY_FAILURE_STATUSES = [502, 503, 504];

/** Returns `sendRequest`, which sends one pinned request and resolves to the response body. */
export function createTransport(
  { clock, config, tlsPinning },
  { onServerReply, onConnectionFailure },
) {
  const client = axios.create({
    baseURL: config.apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: status => !PROXY_FAILURE_STATUSES.includes(status),
    withCredentials: false,
  });

  async function fetchResponse({ signal, ...request }) {
    await tlsPinning.initialize().catch(() => {
      throw new ApiError({ kind: 'pinMismatch', code: 'PINNING_UNAVAILABLE' });
    });
    if (signal?.aborted) {
      throw new ApiError({ kind: 'cancelled' });
    }

    // iOS applies the axios timeout to idle time only, so the total time needs its own deadline.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const deadlineTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    const mismatchCount = tlsPinning.getMismatchCount();
    try {
      return await client.request({ ...request, signal: controller.signal });
    } catch ({ response }) {
      if (signal?.aborted) {
        throw new ApiError({ kind: 'cancelled' });
      }
      const isPinMismatch = await tlsPinning.hasMismatchSince(mismatchCount);
      const kind = isPinMismatch ? 'pinMismatch' : 'unreachable';
      throw new ApiError({ kind, status: response?.status });
    } finally {
      clearTimeout(deadlineTimer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  let replyCount = 0;

  return async function sendRequest({ isLongPoll = false, ...request }) {
    const initialReplyCount = replyCount;
    const startedAtMs = clock.monotonicNow();
    const wasSuspended = () => clock.monotonicNow() - startedAtMs >= SUSPENDED_REQUEST_AGE_MS;

    const { status, headers, data } = await fetchResponse(request).catch(error => {
      // One lost connection does not show that the server is unreachable.
      const isIsolatedFailure = isLongPoll || wasSuspended() || replyCount > initialReplyCount;
      if (error.kind === 'pinMismatch' || (error.kind === 'unreachable' && !isIsolatedFailure)) {
        onConnectionFailure(error.kind);
      }
      throw error;
    });

    replyCount += 1;
    // The Date of a reply that waited for a resume would set the server time back.
    onServerReply({ serverTimeMs: wasSuspended() ? null : Date.parse(headers.date) || null });
    if (status >= 300) {
      const { code, details } = data?.error ?? {};
      throw new ApiError({ kind: 'http', status, code, details });
    }
    return data;
  };
}
