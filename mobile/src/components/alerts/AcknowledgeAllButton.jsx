import { isBulkAcknowledgeable } from '@komora/domain/alarmCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useConnection from '../../hooks/useConnection';
import usePendingCallback from '../../hooks/usePendingCallback';
import ConfirmationSheet from '../common/ConfirmationSheet';
import IconButton from '../common/IconButton';

export default function AcknowledgeAllButton({ alarms, onConfirm }) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [handleConfirm, isPending] = usePendingCallback(async () => {
    await onConfirm();
    setIsSheetVisible(false);
  });

  return (
    <View style={styles.container}>
      {alarms.some(isBulkAcknowledgeable) && (
        <IconButton
          icon="check-all"
          color="primary"
          background="card"
          label={t('alerts.acknowledgeAll.action')}
          disabled={!isConnected}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmationSheet
        visible={isSheetVisible}
        icon="check-all"
        title={t('alerts.acknowledgeAll.title')}
        message={t('alerts.acknowledgeAll.message')}
        confirmLabel={t('alerts.detail.acknowledge')}
        loading={isPending}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button is taller than the title beside it and must not move the header when it appears.
  container: { marginBottom: -10 },
});
