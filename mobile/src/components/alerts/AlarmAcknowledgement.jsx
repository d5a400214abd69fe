import useAlarmFormat from '../../hooks/useAlarmFormat';
import useConnection from '../../hooks/useConnection';
import usePendingCallback from '../../hooks/usePendingCallback';
import { joinParts } from '../../utils/text';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConnectionNotice from '../common/ConnectionNotice';

/** The Acknowledge button, or who acknowledged the alarm, or why the user cannot. */
export default function AlarmAcknowledgement({ alarm, onAcknowledge }) {
  const { t, formatDateTime } = useAlarmFormat(alarm);
  const { isConnected } = useConnection();
  const [handleAcknowledge, isPending] = usePendingCallback(onAcknowledge);

  if (alarm.acknowledged) {
    const message = joinParts(alarm.acknowledgedBy?.name, formatDateTime(alarm.acknowledgedAt));
    return (
      <Banner tone="success" icon="check-all" title={t('alerts.acknowledged')} message={message} />
    );
  }
  if (!alarm.canAcknowledge) {
    return <Banner tone="muted" icon="eye-outline" title={t('alerts.detail.viewerNote')} />;
  }
  return (
    <>
      <ConnectionNotice tone="primary" icon="lock-outline" />
      <Button
        icon="check"
        label={t('alerts.detail.acknowledge')}
        loading={isPending}
        disabled={!isConnected}
        onPress={handleAcknowledge}
      />
    </>
  );
}
