import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useFormat from '../../hooks/useFormat';
import useSpringValue from '../../hooks/useSpringValue';
import IconLabel from '../common/IconLabel';
import PressableSurface from '../common/PressableSurface';
import Typography from '../common/Typography';

const WIDTH = 280;
const HEIGHT = 172;
const CENTER = { x: WIDTH / 2, y: 116 };
const RADIUS = 92;
const STROKE_WIDTH = 15;
const SWEEP_RADIANS = (240 * Math.PI) / 180;
const ARC_LENGTH = RADIUS * SWEEP_RADIANS;
// Marks this close to the top of the arc go inside it, clear of the header.
const INNER_MARK_RANGE_PCT = { min: 35, max: 65 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getArcPoint(socPct, radius) {
  const angle = (socPct / 100 - 0.5) * SWEEP_RADIANS;
  return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
}

const ARC_START = getArcPoint(0, RADIUS);
const ARC_END = getArcPoint(100, RADIUS);
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y} A${RADIUS} ${RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`,
  fill: 'none',
  strokeLinecap: 'round',
  strokeWidth: STROKE_WIDTH,
};

function LimitMark({ socPct }) {
  const colors = useColors();
  const isInside = socPct >= INNER_MARK_RANGE_PCT.min && socPct <= INNER_MARK_RANGE_PCT.max;
  const [start, end, label] = (isInside ? [-11, -14, -25] : [11, 14, 19]).map(offset =>
    getArcPoint(socPct, RADIUS + offset),
  );
  const outerAnchor = socPct < 50 ? 'end' : 'start';
  return (
    <>
      <Line
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.onHero}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <SvgText
        x={label.x}
        y={Math.min(label.y + 4, HEIGHT - 1)}
        fill={colors.mutedOnHero}
        fontFamily={FONT_FAMILIES.medium}
        fontSize={11}
        textAnchor={isInside ? 'middle' : outerAnchor}
      >
        {socPct}
      </SvgText>
    </>
  );
}

/** `color` is a theme token; `icon` and `caption` say what the battery is doing. */
export default function SocGauge({ socPct, socMin, socMax, color, icon, caption, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber, formatPercent } = useFormat();
  const dashOffset = useSpringValue(ARC_LENGTH * (1 - (socPct ?? 0) / 100));
  const fillProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }), [dashOffset]);
  const hasLimits = socMin != null && socMax != null;
  const labelParts = [
    t('dashboard.gaugeLabel', { soc: formatPercent(socPct) }),
    caption,
    hasLimits && t('dashboard.gaugeLimits', { socMin, socMax: formatPercent(socMax) }),
  ];

  return (
    <PressableSurface
      aria-label={labelParts.filter(Boolean).join('. ')}
      accessibilityHint={t('dashboard.gaugeHint')}
      onPress={onPress}
      style={styles.gauge}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...ARC_PROPS} stroke={colors.heroTrack} />
        {socPct > 0 && (
          <AnimatedPath
            {...ARC_PROPS}
            stroke={colors[color]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={fillProps}
          />
        )}
        {hasLimits && <LimitMark socPct={socMin} />}
        {hasLimits && <LimitMark socPct={socMax} />}
      </Svg>
      <View style={styles.readout}>
        <Typography variant="gauge" color="onHero" numeric style={styles.figure}>
          {formatNumber(socPct)}
          {socPct != null && (
            <Typography
              variant="value"
              color="onHero"
              maxFontSizeMultiplier={1}
              style={styles.unit}
            >
              %
            </Typography>
          )}
        </Typography>
        {caption && (
          <IconLabel
            icon={icon}
            label={caption}
            variant="label"
            color={color}
            maxFontSizeMultiplier={1}
          />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', marginTop: -8 },
  readout: { alignItems: 'center', gap: 14, left: 0, position: 'absolute', right: 0, top: 70 },
  figure: { letterSpacing: -2 },
  // A nested Text's own line height would replace the figure's.
  unit: { lineHeight: undefined },
});
