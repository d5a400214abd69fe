import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import useTelemetry from '../../hooks/useTelemetry';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import StatusChip from '../common/StatusChip';
import ToggleRow from '../common/ToggleRow';
import Typography from '../common/Typography';

/** "Charge before outages": a switch for those who control the site, its state for viewers. */
export default function PrechargeToggle() {
  const { t } = useTranslation();
  const { chargeBeforeOutages } = useSite();
  const { telemetry } = useTelemetry(['controlState']);
  const { canEdit, isConnected, isSaving, saveSettings } = useOutageSettings();
  const [requestedValue, setRequestedValue] = useState(null);

  function handleChange(value) {
    if (!isSaving) {
      setRequestedValue(value);
      saveSettings({ chargeBeforeOutages: value });
    }
  }

  const canControl = (telemetry?.controlState ?? 'enabled') === 'enabled';
  const message = t(canControl ? 'outages.precharge.message' : 'outages.precharge.noControl');
  const rowProps = {
    icon: 'battery-charging-high',
    tone: 'success',
    title: t('outages.precharge.title'),
  };
  return (
    <RowGroup>
      {canEdit ? (
        <ToggleRow
          {...rowProps}
          value={isSaving ? requestedValue : chargeBeforeOutages}
          disabled={!isConnected}
          onChange={handleChange}
        />
      ) : (
        <ListRow
          {...rowProps}
          minTextWidth={132}
          trailing={
            <StatusChip
              tone={chargeBeforeOutages ? 'success' : 'muted'}
              label={t(chargeBeforeOutages ? 'outages.precharge.on' : 'outages.precharge.off')}
            />
          }
        />
      )}
      <Typography variant="caption" color="muted" style={styles.message}>
        {isConnected || !canEdit ? message : t('common.connectToControl')}
      </Typography>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: 14 },
});
