export const scheduleSeed = {};
