import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../hooks/useIsLargeText';
import { useRowDividerStyle } from './RowGroup';
import Typography from './Typography';

/** A label with its value opposite. `badge` is an element shown before the value. */
export default function ValueRow({ label, value, badge }) {
  const dividerStyle = useRowDividerStyle();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.row, dividerStyle]}>
      <Typography color="muted" style={styles.text}>
        {label}
      </Typography>
      <View style={[styles.value, isLargeText && styles.valueBelow]}>
        {badge}
        <Typography weight="semibold" align={isLargeText ? 'left' : 'right'} style={styles.text}>
          {value}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 11,
  },
  value: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  valueBelow: { flexBasis: '100%', justifyContent: 'flex-start' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
