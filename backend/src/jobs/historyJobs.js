export const historyJobs = [];
