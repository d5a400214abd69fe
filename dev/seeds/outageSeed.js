export const outageSeed = {};
