import { Text } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../config/theme';
import useColors from '../../hooks/useColors';

/** `color` is a theme token. `numeric` selects tabular figures, for values that change in place. */
export default function Typography({
  variant = 'body',
  color = 'text',
  weight,
  align,
  numeric = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const { fontSize, lineHeight, weight: defaultWeight, maxScale } = TEXT_VARIANTS[variant];
  const textStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontSize,
    fontVariant: numeric ? ['tabular-nums'] : undefined,
    lineHeight,
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={maxScale} style={[textStyle, style]} {...textProps} />;
}
