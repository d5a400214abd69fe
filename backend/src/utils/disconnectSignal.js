/** Returns a signal that aborts if the client disconnects before the response is sent. */
export function createDisconnectSignal(res) {
  const controller = new AbortController();
  res.once('close', () => {
    if (!res.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}
