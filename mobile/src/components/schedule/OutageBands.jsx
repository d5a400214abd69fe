import usePlannedOutages from '../../hooks/usePlannedOutages';
import ChartSpan from '../charts/ChartSpan';

/** Shades the planned outages of `range` from `top` to `bottom`, behind a chart. */
export default function OutageBands({ range, scaleX, top, bottom }) {
  return usePlannedOutages(range).map(window => (
    <ChartSpan
      key={window.start}
      period={window}
      range={range}
      scaleX={scaleX}
      icon="transmission-tower-off"
      iconColor="chartOutage"
      background="tint"
      style={{ top, height: bottom - top, paddingTop: 3 }}
    />
  ));
}
