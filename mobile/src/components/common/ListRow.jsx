import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY } from '../../config/theme';
import useIsLargeText from '../../hooks/useIsLargeText';
import Icon from './Icon';
import IconTile from './IconTile';
import PressableSurface from './PressableSurface';
import { useRowDividerStyle } from './RowGroup';
import Typography from './Typography';

// On a narrower screen, in units of scaled text, a long word needs the whole width of the row.
export const SIDE_ACCESSORY_MIN_WIDTH = 210;

function Chevron() {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color="muted" />
    </View>
  );
}

/**
 * `subtitle` is a string or an element. `trailing` (a chip, a button) wraps under the text if it
 * leaves less than `minTextWidth`. `accessory` stays at the edge except at the largest font scales;
 * a pressable row with neither gets a chevron. `dense` leaves the spacing to the parent.
 */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  accessory,
  minTextWidth = 108,
  dense = false,
  disabled = false,
  style,
  ...containerProps
}) {
  const dividerStyle = useRowDividerStyle();
  const isLargeText = useIsLargeText();
  const isStacked = useIsLargeText(SIDE_ACCESSORY_MIN_WIDTH);
  const hasChevron = Boolean(onPress) && !trailing && accessory === undefined;
  const Container = onPress ? PressableSurface : View;
  return (
    <View style={dividerStyle}>
      <Container
        onPress={onPress}
        disabled={disabled}
        style={[styles.row, !dense && styles.padded, disabled && styles.disabled, style]}
        {...containerProps}
      >
        {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.content}>
          <View style={[styles.text, { flexBasis: isLargeText ? '100%' : minTextWidth }]}>
            <Typography weight="semibold">{title}</Typography>
            {typeof subtitle === 'string' ? (
              <Typography variant="caption" color="muted">
                {subtitle}
              </Typography>
            ) : (
              subtitle
            )}
          </View>
          {trailing}
          {isStacked && accessory}
        </View>
        {!isStacked && (hasChevron ? <Chevron /> : accessory)}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  padded: { minHeight: 60, paddingVertical: 10 },
  // The glyph has wide side bearings.
  chevron: { marginLeft: -10, marginRight: -4 },
  content: {
    alignItems: 'center',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
