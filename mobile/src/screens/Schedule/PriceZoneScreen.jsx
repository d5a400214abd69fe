import { PRICE_ZONES } from '@komora/domain/tariffs';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import RadioRow from '../../components/common/RadioRow';
import RowGroup from '../../components/common/RowGroup';
import Typography from '../../components/common/Typography';
import StackScreen from '../../components/layout/StackScreen';
import useConnection from '../../hooks/useConnection';
import useScheduleChanges from '../../hooks/useScheduleChanges';
import useSite from '../../hooks/useSite';

const ZONE_ICONS = {
  dayAhead: 'chart-bar',
  fixed: 'equal',
  twoZone: 'theme-light-dark',
  threeZone: 'chart-timeline',
};

export default function PriceZoneScreen({ navigation }) {
  const { t } = useTranslation();
  const site = useSite();
  const { isConnected } = useConnection();
  const { saveSettings, isSaving } = useScheduleChanges();

  async function selectZone(priceZone) {
    if (await saveSettings({ priceZone })) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen title={t('schedule.tariff.title')}>
      {!isConnected && <Banner icon="cloud-off-outline" title={t('common.connectToControl')} />}
      <Typography color="muted">{t('schedule.tariff.hint')}</Typography>
      <RowGroup role="radiogroup" aria-label={t('schedule.tariff.title')}>
        {PRICE_ZONES.map(zone => (
          <RadioRow
            key={zone}
            icon={ZONE_ICONS[zone]}
            title={t(`schedule.zones.${zone}.name`)}
            subtitle={t(`schedule.zones.${zone}.description`)}
            selected={zone === site.priceZone}
            disabled={!isConnected || isSaving || site.role === 'viewer'}
            onPress={() => selectZone(zone)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
