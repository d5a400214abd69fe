import { calculateMeanPrice } from '@komora/domain/prices';
import { calculateSlotSaving, getSlotEnergyKWh } from '@komora/domain/saving';
import { isSlotActive } from '@komora/domain/slots';
import { toRange } from '@komora/domain/time';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import usePrices from '../../hooks/usePrices';
import useSite from '../../hooks/useSite';
import { describePlanReason, describeSlotPower, describeSlotResult } from '../../utils/slotText';
import { capitalizeText } from '../../utils/text';
import Banner from '../common/Banner';
import DetailCard from '../common/DetailCard';
import Footnote from '../common/Footnote';
import RowGroup from '../common/RowGroup';
import ValueRow from '../common/ValueRow';
import SlotOutageWarning from './SlotOutageWarning';
import SlotStatusChip, { SLOT_STATUS_APPEARANCE } from './SlotStatusChip';

function EnergyRows({ slot }) {
  const { t, formatEnergy, formatMoney, formatPrice } = useFormat();
  const { prices } = usePrices();
  const meanPrice = calculateMeanPrice(prices, toRange(slot));
  const energyKWh = isSlotActive(slot) ? getSlotEnergyKWh(slot) : slot.energyKWh;
  const savingUah = energyKWh === null ? null : calculateSlotSaving(slot, prices);
  return (
    <RowGroup>
      <ValueRow
        label={t(
          isSlotActive(slot) ? 'schedule.detail.expectedEnergy' : 'schedule.detail.measuredEnergy',
        )}
        value={formatEnergy(energyKWh)}
      />
      <ValueRow label={t('schedule.averagePrice')} value={formatPrice(meanPrice)} />
      <ValueRow
        label={t(`schedule.money.${slot.action}`)}
        value={formatMoney(savingUah && Math.abs(savingUah))}
      />
    </RowGroup>
  );
}

export default function SlotSummary({ slot }) {
  const format = useFormat();
  const { t, formatDay, formatDuration, formatTimeRange } = format;
  const site = useSite();
  const power = describeSlotPower(format, slot, site);
  const followsLoad = slot.action === 'discharge' && !site.exportAllowed;
  const result = describeSlotResult(format, slot);
  const { startMs, endMs } = toRange(slot);

  return (
    <>
      <DetailCard
        {...ACTION_APPEARANCE[slot.action]}
        chip={<SlotStatusChip slot={slot} />}
        title={`${t(`common.actions.${slot.action}`)} ${formatTimeRange(slot.start, slot.end)}`}
        description={slot.planReason && describePlanReason(format, slot.planReason)}
      />
      {result && <Banner {...SLOT_STATUS_APPEARANCE[slot.status]} title={result} />}
      {slot.status === 'planned' && <SlotOutageWarning slot={slot} />}
      <RowGroup>
        <ValueRow label={t('common.day')} value={capitalizeText(formatDay(slot.start))} />
        {power && <ValueRow label={t('common.power')} value={power} />}
        <ValueRow label={t('common.durationLabel')} value={formatDuration(endMs - startMs)} />
        <ValueRow
          label={t('schedule.detail.origin')}
          value={t(`schedule.origins.${slot.origin}`)}
        />
      </RowGroup>
      {slot.action !== 'idle' && <EnergyRows slot={slot} />}
      {followsLoad && isSlotActive(slot) && <Footnote>{t('schedule.detail.followsLoad')}</Footnote>}
    </>
  );
}
