export const accessFeature = {};
