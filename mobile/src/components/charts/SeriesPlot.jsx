import { Path } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { buildBandPath, buildLinePath, splitAtGaps } from '../../utils/chartPath';

export const BAND_OPACITY = 0.25;

/** Draws the mean of a series as a line over its minimum to maximum band. Gaps stay open. */
export default function SeriesPlot({ history, fields, layout: { scaleX, scaleY } }) {
  const colors = useColors();
  const runs = splitAtGaps(history, fields.mean);
  const accessors = {
    getX: point => scaleX(point.middleMs),
    getY: point => scaleY(point[fields.mean]),
    getUpperY: point => scaleY(point[fields.max]),
    getLowerY: point => scaleY(point[fields.min]),
  };
  return (
    <>
      {/* The outline keeps a spike visible when its bucket is narrower than a pixel. */}
      <Path
        d={buildBandPath(runs, accessors)}
        fill={colors.accent}
        stroke={colors.accent}
        strokeLinejoin="round"
        strokeWidth={1.5}
        opacity={BAND_OPACITY}
      />
      <Path
        d={buildLinePath(runs, accessors)}
        fill="none"
        stroke={colors.accent}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={history.range === '30d' ? 1.25 : 2}
      />
    </>
  );
}
