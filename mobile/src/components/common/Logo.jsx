import Svg, { Path, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';

export default function Logo({ size = 72 }) {
  const colors = useColors();
  const barProps = { x: 33, width: 30, height: 8, rx: 3, fill: colors.heroCharge };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.logoBackground} />
      <Path
        d="M48 17 23 37v34a7 7 0 0 0 7 7h36a7 7 0 0 0 7-7V37Z"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Rect y={61} {...barProps} />
      <Rect y={50} {...barProps} />
      <Rect y={39} opacity={0.45} {...barProps} />
    </Svg>
  );
}
