import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/palette';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'primary' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
