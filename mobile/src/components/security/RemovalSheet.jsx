import { useState } from 'react';
import usePendingCallback from '../../hooks/usePendingCallback';
import ConfirmationSheet from '../common/ConfirmationSheet';
import RequestErrorBanner from './RequestErrorBanner';

/** Opens when mounted, and stays open with the error when `onRemove` resolves to one. */
export default function RemovalSheet({ onRemove, ...sheetProps }) {
  const [isVisible, setIsVisible] = useState(true);
  const [error, setError] = useState(null);
  const [handleConfirm, isRemoving] = usePendingCallback(async () => {
    const removalError = await onRemove();
    setError(removalError);
    setIsVisible(removalError !== null);
  });
  return (
    <ConfirmationSheet
      destructive
      tone="error"
      visible={isVisible}
      loading={isRemoving}
      onConfirm={handleConfirm}
      {...sheetProps}
    >
      <RequestErrorBanner error={error} />
    </ConfirmationSheet>
  );
}
