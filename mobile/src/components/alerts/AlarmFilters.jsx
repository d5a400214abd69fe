import { ALARM_SOURCES } from '@komora/domain/alarmCodes';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../config/theme';
import ChoiceChip from '../common/ChoiceChip';

/** `selectedSource` is `undefined` for all sources. */
export default function AlarmFilters({ selectedSource, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('alerts.filterLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...ALARM_SOURCES].map(source => (
          <ChoiceChip
            key={source ?? 'all'}
            label={t(`alerts.filters.${source ?? 'all'}`)}
            selected={source === selectedSource}
            onPress={() => onChange(source)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
});
