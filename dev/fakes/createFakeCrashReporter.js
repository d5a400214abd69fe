/** Collects reports in `errors` and `commandFailures` instead of sending them. */
export function createFakeCrashReporter() {
  const errors = [];
  const commandFailures = [];

  return {
    captureError(error) {
      errors.push(error);
    },
    captureCommandFailure(failure) {
      commandFailures.push(failure);
    },

    errors,
    commandFailures,
  };
}
