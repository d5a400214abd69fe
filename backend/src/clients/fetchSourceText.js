import { SourceError } from './SourceError.js';

const USER_AGENT = 'Komora/1.0 (battery monitoring backend; automated schedule and price client)';
const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_BYTES = 5 * 1024 * 1024;

async function readBody(response, maxBytes) {
  const chunks = [];
  let byteCount = 0;
  // Bytes are counted after decompression, which Content-Length does not describe.
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new SourceError('RESPONSE_TOO_LARGE', `${response.url} exceeds ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * GETs `url` and resolves to its body. `timeoutMs` covers the whole exchange. Redirects are not
 * followed, so a source cannot send the backend to another host. Rejects with a SourceError.
 */
export async function fetchSourceText(
  url,
  { headers, encoding, timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES } = {},
) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      headers: { ...headers, 'User-Agent': USER_AGENT },
      redirect: 'manual',
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new SourceError('HTTP_ERROR', `${url} answered with status ${response.status}`);
    }
    return new TextDecoder(encoding).decode(await readBody(response, maxBytes));
  } catch (error) {
    if (error instanceof SourceError) {
      throw error;
    }
    if (signal.aborted) {
      throw new SourceError('TIMEOUT', `${url} did not answer within ${timeoutMs} ms`);
    }
    const reason = error.cause?.code ?? error.message;
    throw new SourceError('UNREACHABLE', `${url} failed with ${reason}`, { cause: error });
  }
}
