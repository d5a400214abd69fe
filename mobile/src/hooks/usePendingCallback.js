import { useState } from 'react';

/** Wraps an asynchronous `callback`; returns `[runCallback, isPending]`. */
export default function usePendingCallback(callback) {
  const [isPending, setIsPending] = useState(false);

  async function runCallback(...callbackArguments) {
    setIsPending(true);
    try {
      return await callback(...callbackArguments);
    } finally {
      setIsPending(false);
    }
  }

  return [runCallback, isPending];
}
