import { Text } from 'react-native-svg';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../config/theme';
import useColors from '../../hooks/useColors';

const { fontSize } = TEXT_VARIANTS.tabLabel;
const BASELINE_OFFSET = 4;

/** Small text inside an Svg, centred vertically on `y`. `anchor` is 'start', 'middle' or 'end'. */
export default function ChartLabel({ x, y, anchor = 'middle', children }) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      fill={colors.muted}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {children}
    </Text>
  );
}
