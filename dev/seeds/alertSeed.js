export const alertSeed = {};
