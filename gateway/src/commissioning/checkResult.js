export const reportOk = message => ({ status: 'ok', message });
export const reportUnverified = message => ({ status: 'unverified', message });
export const reportWarning = message => ({ status: 'warning', message });
export const reportFailure = message => ({ status: 'failed', message });
