import { acceptPlan, removeSlot, savePlanSettings, saveSlot } from '../store/thunks/scheduleThunks';
import { describeScheduleError } from '../utils/slotText';
import useFormat from './useFormat';
import useSite from './useSite';
import useSiteChange from './useSiteChange';

/** Each action resolves to whether the server accepted it; see `useSiteChange`. */
export default function useScheduleChanges({ showsToast } = {}) {
  const format = useFormat();
  const siteId = useSite().id;
  const { runChange, isSaving, failure } = useSiteChange({
    describeError: error => describeScheduleError(format, error),
    showsToast,
  });
  return {
    isSaving,
    failure,
    saveSlot: slot => runChange(saveSlot(siteId, slot)),
    removeSlot: slotId => runChange(removeSlot(siteId, slotId)),
    acceptPlan: planId => runChange(acceptPlan(siteId, planId)),
    saveSettings: settings => runChange(savePlanSettings(siteId, settings)),
  };
}
