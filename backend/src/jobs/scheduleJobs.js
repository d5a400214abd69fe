export const scheduleJobs = [];
