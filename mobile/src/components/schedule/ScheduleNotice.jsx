import { useTranslation } from 'react-i18next';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import ConnectionNotice from '../common/ConnectionNotice';
import FailureBanner from '../common/FailureBanner';
import ReadOnlyNotice from '../control/ReadOnlyNotice';
import ArbitragePrompt from './ArbitragePrompt';

/** Explains why slots cannot be changed, or will not run. */
export default function ScheduleNotice() {
  const { t } = useTranslation();
  const { readOnlyReason, isConnected, isSiteOffline, isInOtherMode } = useScheduleAccess();

  if (readOnlyReason) {
    return <ReadOnlyNotice reason={readOnlyReason} />;
  }
  if (!isConnected) {
    // The banner of the cached data above it already carries the warning.
    return <ConnectionNotice tone="primary" icon="lock-outline" />;
  }
  return (
    <>
      {isInOtherMode && <ArbitragePrompt />}
      {isSiteOffline && (
        <FailureBanner
          failure="siteOffline"
          message={!isInOtherMode && t('schedule.notices.siteOffline')}
        />
      )}
    </>
  );
}
