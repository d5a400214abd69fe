export const historySeed = {};
