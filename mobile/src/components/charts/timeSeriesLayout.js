import { createLinearScale } from '../../utils/chartScale';

const AXIS_WIDTH = 37;
// Leaves room for the marker of the last point.
const RIGHT_PADDING = 6;

export const VALUE_PANEL = { top: 6, bottom: 156 };
export const POWER_PANEL = { top: 174, bottom: 218 };
export const TIME_AXIS_Y = 232;
export const CHART_HEIGHT = 240;

/** Returns the horizontal bounds of both panels and the scales of time and of the upper panel. */
export function createTimeSeriesLayout({ width, history, extent }) {
  const left = AXIS_WIDTH;
  const right = width - RIGHT_PADDING;
  const period = { min: history.startMs, max: history.endMs };
  return {
    width,
    left,
    right,
    extent,
    scaleX: createLinearScale(period, { start: left, end: right }),
    scaleY: createLinearScale(extent, { start: VALUE_PANEL.bottom, end: VALUE_PANEL.top }),
  };
}
