import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import Typography from './Typography';

/** A line of text after an optional icon of the same colour. */
export default function IconLabel({
  icon,
  iconSize = 16,
  label,
  variant = 'caption',
  color = 'muted',
  ...typographyProps
}) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Typography variant={variant} color={color} style={styles.label} {...typographyProps}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 4, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
