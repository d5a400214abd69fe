/** Pins nothing. After `setMismatch(true)` every request fails as a pin mismatch. */
export function createFakeTlsPinning() {
  let isMismatch = false;

  return {
    async initialize() {
      if (isMismatch) {
        throw new Error('Simulated certificate pinning failure');
      }
    },
    getMismatchCount: () => 0,
    hasMismatchSince: async () => isMismatch,

    setMismatch(value) {
      isMismatch = value;
    },
  };
}
