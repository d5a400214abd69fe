import { DAY_MS } from '@komora/domain/time';
import { Path } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { buildBandPath, buildLinePath, splitAtGaps } from '../../utils/chartPath';
import { mergePoints } from '../../utils/historySeries';

export const BAND_OPACITY = 0.25;

/** A month of daily cycles is too dense to read, so it is drawn as daily ranges and means. */
function listRuns(history, fields) {
  const maxGroupSize = history.range === '30d' ? DAY_MS / history.bucketMs : 1;
  return splitAtGaps(history, fields.mean).map(run => mergePoints(run, fields, maxGroupSize));
}

/** Draws the `fields` of `history` as a line of means over a minimum to maximum band. */
export default function SeriesPlot({ history, fields, layout: { scaleX, scaleY } }) {
  const colors = useColors();
  const runs = listRuns(history, fields);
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
        strokeWidth={2.25}
      />
    </>
  );
}
