import { calculateMeanPrice } from '@komora/domain/prices';
import { HOUR_MS } from '@komora/domain/time';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import usePrices from '../../hooks/usePrices';
import ValueRow from '../common/ValueRow';

/** Prices the energy of a manual command. Renders nothing while a price is unknown. */
export default function CommandCostRow({ request, estimate: { energyKWh, effectivePowerKW } }) {
  const { t, formatMoney } = useFormat();
  const { prices } = usePrices();
  const startMs = useNow();
  // The flow ends at the SOC limit, which can come before the end of the command.
  const flowDurationMs = energyKWh > 0 ? Math.ceil((energyKWh / effectivePowerKW) * HOUR_MS) : 0;
  const meanPrice = calculateMeanPrice(prices, { startMs, endMs: startMs + flowDurationMs });
  if (meanPrice === null) {
    return null;
  }
  return (
    <ValueRow
      label={t(`schedule.money.${request.type}`)}
      value={t('schedule.money.about', { amount: formatMoney(energyKWh * meanPrice) })}
    />
  );
}
