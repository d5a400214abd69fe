import { G, Line } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import ChartLabel from './ChartLabel';

const LABEL_GAP = 6;

/** Draws a grid line from `left` to `right` for each `{y, label}` tick, labelled on its left. */
export default function ValueAxis({ ticks, left, right }) {
  const colors = useColors();
  return ticks.map(({ y, label }) => (
    <G key={y}>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.divider} />
      <ChartLabel x={left - LABEL_GAP} y={y} anchor="end">
        {label}
      </ChartLabel>
    </G>
  ));
}
