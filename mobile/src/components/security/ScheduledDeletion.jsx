import { useState } from 'react';
import useConnection from '../../hooks/useConnection';
import useFormat from '../../hooks/useFormat';
import usePendingCallback from '../../hooks/usePendingCallback';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import RequestErrorBanner from './RequestErrorBanner';

/** `onCancel` resolves to null or to a serialised error. */
export default function ScheduledDeletion({ scheduledFor, onCancel }) {
  const { t, formatDateTime } = useFormat();
  const { connectionStatus } = useConnection();
  const [error, setError] = useState(null);
  const [handleCancel, isCancelling] = usePendingCallback(async () => setError(await onCancel()));
  return (
    <>
      <RequestErrorBanner error={error} />
      <EmptyState
        icon="delete-clock-outline"
        tone="error"
        title={t('access.deletion.scheduled')}
        message={t('access.deletion.scheduledMessage', { time: formatDateTime(scheduledFor) })}
      />
      <Button
        label={t('access.deletion.cancel')}
        loading={isCancelling}
        disabled={connectionStatus === 'offline'}
        onPress={handleCancel}
      />
    </>
  );
}
