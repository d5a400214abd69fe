import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/palette';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import IconLabel from './IconLabel';

export default function StatusChip({ label, icon, tone = 'primary' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <IconLabel icon={icon} iconSize={14} label={label} variant="chip" color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.button, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4 },
});
