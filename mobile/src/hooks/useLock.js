import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_UNLOCK_FAILURES } from '../config/lockPolicy';
import { selectCanUsePasscode } from '../store/slices/lockSlice';
import {
  disableLock,
  enableLock,
  unlockWithBiometrics,
  unlockWithPasscode,
} from '../store/thunks/lockPromptThunks';
import { declineLockOffer } from '../store/thunks/lockStateThunks';

export default function useLock() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lock = useSelector(state => state.lock);
  const canUsePasscode = useSelector(selectCanUsePasscode);

  const actions = useMemo(() => {
    const getLabels = purpose => ({
      title: t(`access.lock.prompt.${purpose}`),
      cancelLabel: t('common.cancel'),
      passcodeLabel: t('access.lock.usePasscode'),
    });
    return {
      unlockWithBiometrics: () => dispatch(unlockWithBiometrics(getLabels('unlock'))),
      unlockWithPasscode: () => dispatch(unlockWithPasscode(getLabels('unlock'))),
      enableLock: () => dispatch(enableLock(getLabels('enable'))),
      disableLock: () => dispatch(disableLock(getLabels('disable'))),
      declineOffer: () => dispatch(declineLockOffer()),
    };
  }, [dispatch, t]);

  return {
    ...actions,
    canUsePasscode,
    isEnabled: lock.settings.isEnabled,
    isForeground: lock.backgroundedAtMs === null,
    lastOutcome: lock.lastOutcome,
    remainingAttemptCount: MAX_UNLOCK_FAILURES - lock.settings.failureCount,
    sensorIcon: lock.sensorType === 'face' ? 'face-recognition' : 'fingerprint',
    hasSensor: lock.sensorType !== null,
  };
}
