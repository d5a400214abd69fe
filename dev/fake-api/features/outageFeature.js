export const outageFeature = {};
