import Svg, { Path } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import { buildLinePath, splitAtGaps } from '../../utils/chartPath';
import { createLinearScale, widenExtent } from '../../utils/chartScale';

const HEIGHT = 32;
const STROKE_WIDTH = 2.25;

/** A decorative line of one `field` of `history`, scaled to a span of at least `minSpan`. */
export default function Sparkline({ history, field, minSpan, width, color }) {
  const colors = useColors();
  const runs = splitAtGaps(history, field);
  const values = runs.flat().map(point => point[field]);
  const scaleX = createLinearScale(
    { min: history.startMs, max: history.endMs },
    { start: STROKE_WIDTH, end: width - STROKE_WIDTH },
  );
  const scaleY = createLinearScale(
    widenExtent({ min: Math.min(...values), max: Math.max(...values) }, minSpan),
    { start: HEIGHT - STROKE_WIDTH, end: STROKE_WIDTH },
  );
  const pathData = buildLinePath(runs, {
    getX: point => scaleX(point.middleMs),
    getY: point => scaleY(point[field]),
  });
  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={pathData}
        fill="none"
        stroke={colors[color]}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={STROKE_WIDTH}
      />
    </Svg>
  );
}
