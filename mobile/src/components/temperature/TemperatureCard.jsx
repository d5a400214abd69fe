import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/palette';
import { getTemperatureAppearance } from '../../config/temperatureAppearance';
import useFormat from '../../hooks/useFormat';
import useHistory from '../../hooks/useHistory';
import useIsLargeText from '../../hooks/useIsLargeText';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useTemperature from '../../hooks/useTemperature';
import Sparkline from '../charts/Sparkline';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Measurement from '../common/Measurement';
import Typography from '../common/Typography';
import TemperatureChip from './TemperatureChip';

const SPARKLINE_WIDTH = { min: 36, max: 84 };
const SPARKLINE_MIN_SPAN_C = 4;

/** Fills the width that the text leaves, and is left out when that is too narrow. */
function DaySparkline({ color }) {
  const { data: history } = useHistory('24h');
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.sparkline}>
      {history && width >= SPARKLINE_WIDTH.min && (
        <Sparkline
          history={history}
          field="tempC"
          minSpan={SPARKLINE_MIN_SPAN_C}
          width={Math.min(width, SPARKLINE_WIDTH.max)}
          color={color}
        />
      )}
    </View>
  );
}

// A new reading does not change the history, so it does not rebuild the path.
const MemoizedDaySparkline = memo(DaySparkline);

export default function TemperatureCard() {
  const { t, formatNumber } = useFormat();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const temperature = useTemperature();
  const { icon, tone } = getTemperatureAppearance(temperature);

  return (
    <Card
      accessibilityHint={t('temperature.cardHint')}
      onPress={() => navigation.navigate('Temperature')}
      style={styles.card}
    >
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Typography variant="caption" color="muted">
          {t('temperature.battery')}
        </Typography>
        {temperature.tempC === null ? (
          <Typography variant="heading">{t('temperature.noReading')}</Typography>
        ) : (
          <View style={styles.reading}>
            <Measurement
              value={formatNumber(temperature.tempC, 1)}
              unit={t('common.units.celsius')}
            />
            <TemperatureChip temperature={temperature} />
          </View>
        )}
      </View>
      <MemoizedDaySparkline color={TONES[tone].foreground} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: 12 },
  text: { flexShrink: 1 },
  reading: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  sparkline: { alignItems: 'flex-end', flex: 1 },
});
