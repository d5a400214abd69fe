export const alertFeature = {};
