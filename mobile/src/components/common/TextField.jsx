import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_INPUT_FONT_SCALE, RADII } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useColors from '../../hooks/useColors';
import useIsLargeText from '../../hooks/useIsLargeText';
import Icon from './Icon';
import IconButton from './IconButton';
import IconLabel from './IconLabel';

/**
 * A react-hook-form text field. The field's error message is a translation key, or `{key, params}`.
 * `secure` masks the text and adds a button that reveals it.
 */
export default function TextField({ control, name, label, icon, secure = false, ...inputProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const errorMessage = fieldState.error?.message;
  const errorText = errorMessage && t(errorMessage.key ?? errorMessage, errorMessage.params);
  useAnnouncement(errorText);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          !isLargeText && styles.frameWithIcon,
          {
            backgroundColor: colors.card,
            borderColor: errorMessage ? colors.error : validBorderColor,
          },
        ]}
      >
        {!isLargeText && <Icon name={icon} color="muted" />}
        <TextInput
          label={label}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          error={Boolean(errorMessage)}
          secureTextEntry={secure && !isRevealed}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          autoCapitalize="none"
          autoCorrect={false}
          underlineStyle={styles.underline}
          style={[styles.input, { backgroundColor: colors.card }]}
          {...inputProps}
        />
        {secure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {errorMessage && (
        <IconLabel role="alert" icon="alert-circle" color="error" label={errorText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: {
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingRight: 4,
  },
  frameWithIcon: { paddingLeft: 14 },
  input: { flex: 1, minWidth: 0 },
  underline: { display: 'none' },
});
