import { toRange } from '@komora/domain/time';
import { StyleSheet, View } from 'react-native';
import useColors from '../../hooks/useColors';
import Icon from '../common/Icon';

const ICON_SIZE = 14;

/**
 * A block over the part of `period` (`{start, end}`) that lies in the chart's `range`, with an icon
 * where one fits. `background` and `iconColor` are theme tokens.
 */
export default function ChartSpan({ period, range, scaleX, icon, iconColor, background, style }) {
  const colors = useColors();
  const { startMs, endMs } = toRange(period);
  const left = scaleX(Math.max(startMs, range.startMs));
  const width = Math.max(2, scaleX(Math.min(endMs, range.endMs)) - left - 1);
  return (
    <View
      style={[styles.span, { left: left + 0.5, width, backgroundColor: colors[background] }, style]}
    >
      {width >= ICON_SIZE && <Icon name={icon} size={ICON_SIZE} color={iconColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  span: { alignItems: 'center', borderRadius: 6, position: 'absolute' },
});
