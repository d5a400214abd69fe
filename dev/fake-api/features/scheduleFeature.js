export const scheduleFeature = {};
