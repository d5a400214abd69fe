export function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Rounds `value` to a multiple of `step` within `[min, max]`, without floating-point residue. */
export function snapToStep(value, { min, max, step }) {
  return clampValue(Number((Math.round(value / step) * step).toFixed(6)), min, max);
}
