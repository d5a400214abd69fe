/** Maps a serialised ApiError to a key of `common.status` and `common.statusAdvice`. */
export function getRequestFailure(error) {
  return ['unreachable', 'pinMismatch'].includes(error.kind) ? error.kind : 'failed';
}
