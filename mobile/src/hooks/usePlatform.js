import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the adapters that the entry point passed to `createRuntime`. */
export default function usePlatform() {
  return useContext(PlatformContext);
}
