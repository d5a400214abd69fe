import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import Card from '../common/Card';
import ChoiceChip from '../common/ChoiceChip';
import Typography from '../common/Typography';

const GAP = 8;
const MIN_CHIP_WIDTH = 64;

export default function GroupGrid({ groups, selectedGroup, onSelect }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth();
  const columnCount = Math.max(1, Math.floor((width + GAP) / (MIN_CHIP_WIDTH * fontScale + GAP)));
  const chipWidth = Math.floor((width + GAP) / columnCount) - GAP;

  return (
    <Card title={t('outages.picker.groupTitle')}>
      <Typography variant="caption" color="muted">
        {t('outages.picker.hint')}
      </Typography>
      <View
        role="radiogroup"
        aria-label={t('outages.picker.groupTitle')}
        onLayout={handleLayout}
        style={styles.grid}
      >
        {groups.map(group => (
          <ChoiceChip
            key={group}
            inset
            label={group}
            selected={group === selectedGroup}
            onPress={() => onSelect(group)}
            style={{ width: chipWidth }}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
