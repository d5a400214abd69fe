import { calculateMeanPrice } from '@komora/domain/prices';
import { calculateSlotSaving, getSlotEnergyKWh } from '@komora/domain/saving';
import { isSlotActive } from '@komora/domain/slots';
import { toRange } from '@komora/domain/time';
import { StyleSheet, View } from 'react-native';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import usePrices from '../../hooks/usePrices';
import useSite from '../../hooks/useSite';
import { describePlanReason, describeSlotPower, describeSlotResult } from '../../utils/slotText';
import { joinParts } from '../../utils/text';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Footnote from '../common/Footnote';
import IconTile from '../common/IconTile';
import RowGroup from '../common/RowGroup';
import Typography from '../common/Typography';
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
          isSlotActive(slot) ? 'schedule.detail.plannedEnergy' : 'schedule.detail.measuredEnergy',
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
      <Card>
        <View style={styles.heading}>
          <IconTile {...ACTION_APPEARANCE[slot.action]} />
          <View accessible style={styles.headingText}>
            <Typography variant="value">{formatTimeRange(slot.start, slot.end)}</Typography>
            <Typography variant="caption" color="muted">
              {joinParts(t(`common.actions.${slot.action}`), formatDay(slot.start))}
            </Typography>
          </View>
          <SlotStatusChip status={slot.status} />
        </View>
        {slot.planReason && <Typography>{describePlanReason(format, slot.planReason)}</Typography>}
      </Card>
      {result && <Banner {...SLOT_STATUS_APPEARANCE[slot.status]} title={result} />}
      {slot.status === 'planned' && <SlotOutageWarning slot={slot} />}
      <RowGroup>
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

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  headingText: { flexGrow: 1 },
});
