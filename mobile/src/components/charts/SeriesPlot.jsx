import { Path } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { buildBandPath, buildLinePath } from '../../utils/chartPath';

export const BAND_OPACITY = 0.25;

/** Draws each of `runs` as a line of means over a minimum to maximum band. */
export default function SeriesPlot({ runs, fields, layout: { scaleX, scaleY }, lineWidth = 2.25 }) {
  const colors = useColors();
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
        strokeWidth={lineWidth}
      />
    </>
  );
}
