import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MODE_ICONS } from '../../config/appearance';
import useTelemetry from '../../hooks/useTelemetry';
import { MISSING_VALUE } from '../../utils/numberFormat';
import Typography from '../common/Typography';
import ValueTile from '../common/ValueTile';

// Fits one word of a mode's name, so that a long name wraps and the tiles stay side by side.
const BASE_WIDTH = 130;

export default function ModeTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const mode = useTelemetry(['mode']).telemetry?.mode;
  return (
    <ValueTile
      icon={MODE_ICONS[mode] ?? 'tune-variant'}
      label={t('common.mode')}
      onPress={() => navigation.navigate('Control')}
      style={{ flexBasis: BASE_WIDTH * fontScale, paddingRight: 4 }}
    >
      <Typography variant="cardTitle">
        {mode ? t(`common.modes.${mode}`) : MISSING_VALUE}
      </Typography>
    </ValueTile>
  );
}
