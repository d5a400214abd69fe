import { isSlotActive } from '@komora/domain/slots';
import useNow from './useNow';
import useTelemetry from './useTelemetry';

const SLOT_ORIGINS = ['userSlot', 'optimiserSlot'];

/**
 * Returns the status to show for `slot`. Once it has started, only live telemetry can tell whether
 * it is 'running' or 'suspended' by an outage or another action; otherwise it stays 'planned'.
 */
export default function useSlotStatus(slot) {
  const { telemetry, isLive } = useTelemetry(['runningAction']);
  const nowMs = useNow();
  if (!isSlotActive(slot) || Date.parse(slot.start) > nowMs) {
    return slot.status;
  }
  if (!isLive || Date.parse(slot.end) <= nowMs) {
    return 'planned';
  }
  const { origin, suspendedReason } = telemetry.runningAction ?? {};
  return SLOT_ORIGINS.includes(origin) && !suspendedReason ? 'running' : 'suspended';
}
