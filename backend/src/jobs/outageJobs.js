export const outageJobs = [];
