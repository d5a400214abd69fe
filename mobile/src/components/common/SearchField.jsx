import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_FAMILIES, MAX_INPUT_FONT_SCALE, RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.tint }]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
  },
  input: { flex: 1, fontFamily: FONT_FAMILIES.regular, fontSize: 16, minHeight: 52, minWidth: 0 },
});
