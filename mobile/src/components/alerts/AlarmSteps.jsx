import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Card from '../common/Card';
import Typography from '../common/Typography';

export default function AlarmSteps({ steps }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card title={t('alerts.detail.steps')}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.tint }]}>
            <Typography
              variant="caption"
              weight="bold"
              color="primary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </Typography>
          </View>
          <Typography style={styles.text}>{step}</Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: 12 },
  number: { borderRadius: RADII.pill, justifyContent: 'center', minHeight: 24, minWidth: 24 },
  text: { flex: 1, paddingTop: 1 },
});
