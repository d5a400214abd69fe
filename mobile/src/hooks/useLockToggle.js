import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import useLock from './useLock';

const REPORTED_OUTCOMES = ['failed', 'lockedOut', 'unavailable'];

/** Returns `setLockEnabled`, which prompts and explains in a toast why nothing changed. */
export default function useLockToggle() {
  const { t } = useTranslation();
  const { enableLock, disableLock } = useLock();

  return async function setLockEnabled(isEnabled) {
    const outcome = await (isEnabled ? enableLock() : disableLock());
    if (REPORTED_OUTCOMES.includes(outcome)) {
      showToast({
        tone: 'warning',
        title: t(isEnabled ? 'access.lock.staysOff' : 'access.lock.staysOn'),
        message: t(`access.lock.outcome.${outcome}`),
      });
    }
  };
}
