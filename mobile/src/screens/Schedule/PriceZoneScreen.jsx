import { PRICE_ZONES } from '@komora/domain/tariffs';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/common/ConnectionNotice';
import Footnote from '../../components/common/Footnote';
import RadioRow from '../../components/common/RadioRow';
import RowGroup from '../../components/common/RowGroup';
import StackScreen from '../../components/layout/StackScreen';
import useConnection from '../../hooks/useConnection';
import useScheduleChanges from '../../hooks/useScheduleChanges';
import useScreenExit from '../../hooks/useScreenExit';
import useSite from '../../hooks/useSite';

const ZONE_ICONS = {
  dayAhead: 'chart-bar',
  fixed: 'equal',
  twoZone: 'theme-light-dark',
  threeZone: 'chart-timeline',
};

export default function PriceZoneScreen() {
  const { goBack } = useScreenExit();
  const { t } = useTranslation();
  const site = useSite();
  const { isConnected } = useConnection();
  const { saveSettings, isSaving } = useScheduleChanges();

  async function selectZone(priceZone) {
    if (await saveSettings({ priceZone })) {
      goBack();
    }
  }

  return (
    <StackScreen title={t('schedule.tariff.title')}>
      <ConnectionNotice />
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
      <Footnote>{t('schedule.tariff.hint')}</Footnote>
    </StackScreen>
  );
}
