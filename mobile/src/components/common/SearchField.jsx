import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';

export default function SearchField({ label, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      inputStyle={[styles.input, { color: colors.text }]}
      style={[styles.field, { backgroundColor: colors.tint }]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADII.button },
  input: { minHeight: 52 },
});
