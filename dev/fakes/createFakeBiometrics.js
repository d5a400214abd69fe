/** Answers every prompt at once with the outcome last passed to `setOutcome`. */
export function createFakeBiometrics({ sensorType: initialSensorType = 'fingerprint' } = {}) {
  let sensorType = initialSensorType;
  let outcome = 'success';
  let passcodeOutcome = 'success';
  let promptCount = 0;

  async function showPrompt() {
    promptCount += 1;
    return outcome;
  }

  return {
    getSensorType: async () => sensorType,
    createKey: async () => {},
    deleteKey: async () => {},
    verifyBiometrics: showPrompt,
    verifyPasscode: async () => passcodeOutcome,

    getPromptCount: () => promptCount,
    /** 'fingerprint', 'face' or null for a phone without biometrics. */
    setSensorType(value) {
      sensorType = value;
    },
    /** 'success', 'failed', 'cancelled', 'lockedOut', 'unavailable' or 'enrollmentChanged'. */
    setOutcome(value) {
      outcome = value;
    },
    /** 'success', 'failed' or 'cancelled'. */
    setPasscodeOutcome(value) {
      passcodeOutcome = value;
    },
  };
}
