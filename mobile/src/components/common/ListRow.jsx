import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY } from '../../config/theme';
import useIsLargeText from '../../hooks/useIsLargeText';
import Icon from './Icon';
import IconTile from './IconTile';
import PressableSurface from './PressableSurface';
import { useRowDividerStyle } from './RowGroup';
import Typography from './Typography';

/**
 * `subtitle` is a string or an element. `trailing` (a chip, a button) wraps under the text if it
 * leaves less than `minTextWidth`. `accessory` stays at the edge; pressable rows get a chevron.
 */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  accessory = onPress && !trailing && <Icon name="chevron-right" color="muted" />,
  minTextWidth = 108,
  disabled = false,
  style,
  ...containerProps
}) {
  const dividerStyle = useRowDividerStyle();
  const isLargeText = useIsLargeText();
  const Container = onPress ? PressableSurface : View;
  return (
    <View style={dividerStyle}>
      <Container
        onPress={onPress}
        disabled={disabled}
        style={[styles.row, disabled && styles.disabled, style]}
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
        </View>
        {accessory}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, minHeight: 60, paddingVertical: 10 },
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
