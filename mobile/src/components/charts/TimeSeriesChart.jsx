import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useSelectedBucket from '../../hooks/useSelectedBucket';
import { buildBucketReadout, buildPeriodReadout, describeReadout } from '../../utils/historyText';
import ChartCursor from './ChartCursor';
import ChartLegend from './ChartLegend';
import ChartReadout from './ChartReadout';
import PowerPlot from './PowerPlot';
import ScrubArea from './ScrubArea';
import TimeAxis from './TimeAxis';
import { CHART_HEIGHT, createTimeSeriesLayout } from './timeSeriesLayout';

function Plots({ ValuePlot, history, layout, isCurrent }) {
  return (
    <Svg width={layout.width} height={CHART_HEIGHT}>
      <ValuePlot history={history} layout={layout} />
      <PowerPlot history={history} layout={layout} />
      <TimeAxis history={history} layout={layout} isCurrent={isCurrent} />
    </Svg>
  );
}

// Scrubbing moves only the cursor and does not rebuild the paths.
const MemoizedPlots = memo(Plots);

/**
 * One series above battery power on a shared time axis, with a readout and scrubbing. `series` is
 * `{name, fields, unit, digitCount, legendEntry, showsOutages?}`. `ValuePlot` draws the upper
 * panel, whose values span `extent`.
 */
export default function TimeSeriesChart({ history, isCurrent, series, extent, ValuePlot }) {
  const format = useFormat();
  const [width, handleLayout] = useLayoutWidth();
  const { min, max } = extent;
  const layout = useMemo(
    () => createTimeSeriesLayout({ width, history, extent: { min, max } }),
    [width, history, min, max],
  );
  const { bucket, bucketCount, selectIndex, clearSelection } = useSelectedBucket(history);
  const readout = bucket
    ? buildBucketReadout(format, { bucket, series })
    : buildPeriodReadout(format, { history, series, isCurrent });

  return (
    <>
      <ChartReadout {...readout} onClear={bucket && clearSelection} />
      <ScrubArea
        left={layout.left}
        right={layout.scaleX(history.startMs + bucketCount * history.bucketMs)}
        itemCount={bucketCount}
        selectedIndex={bucket?.index ?? null}
        onSelect={selectIndex}
        label={series.name}
        valueText={describeReadout(readout)}
        onLayout={handleLayout}
        style={styles.plotArea}
      >
        {width > 0 && (
          <MemoizedPlots
            ValuePlot={ValuePlot}
            history={history}
            layout={layout}
            isCurrent={isCurrent}
          />
        )}
        {bucket && (
          <ChartCursor
            layout={layout}
            timeMs={bucket.middleMs}
            value={bucket.point?.[series.fields.mean] ?? null}
          />
        )}
      </ScrubArea>
      <ChartLegend
        entries={[
          series.legendEntry,
          { label: format.t('common.actions.charge'), color: 'chartCharge' },
          { label: format.t('common.actions.discharge'), color: 'chartDischarge' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plotArea: { height: CHART_HEIGHT },
});
