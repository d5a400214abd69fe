import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../config/appearance';
import useTelemetry from '../../hooks/useTelemetry';
import { MISSING_VALUE } from '../../utils/numberFormat';
import Typography from '../common/Typography';
import ValueTile from '../common/ValueTile';

export default function ModeTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useTelemetry(['mode']).telemetry?.mode;
  return (
    <ValueTile
      icon={MODE_ICONS[mode] ?? 'tune-variant'}
      label={t('common.mode')}
      onPress={() => navigation.navigate('Control')}
    >
      <Typography variant="cardTitle">
        {mode ? t(`common.modes.${mode}`) : MISSING_VALUE}
      </Typography>
    </ValueTile>
  );
}
