import { Platform } from 'react-native';
import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';

// TrustKit reports a mismatch asynchronously, so on iOS the event can follow the failed request.
const IOS_MISMATCH_EVENT_DELAY_MS = 200;

/**
 * Pins `apiHostname` to `publicKeyPins`. To JavaScript a mismatch looks like a lost network; only
 * the library's event tells them apart.
 */
export function createTlsPinning({ apiHostname, publicKeyPins }) {
  let initialization = null;
  let mismatchCount = 0;

  async function enablePinning() {
    // No expirationDate: past it the library stops pinning, by the phone's own clock.
    await initializeSslPinning({
      [apiHostname]: { includeSubdomains: false, publicKeyHashes: publicKeyPins },
    });
    addSslPinningErrorListener(() => {
      mismatchCount += 1;
    });
  }

  return {
    /** Rejects when the native module is missing or refuses the pins. */
    initialize() {
      initialization ??= enablePinning();
      return initialization;
    },

    getMismatchCount: () => mismatchCount,

    async hasMismatchSince(previousCount) {
      if (Platform.OS === 'ios' && mismatchCount === previousCount) {
        await new Promise(resolve => setTimeout(resolve, IOS_MISMATCH_EVENT_DELAY_MS));
      }
      return mismatchCount > previousCount;
    },
  };
}
