import { useState } from 'react';
import Banner from '../../components/common/Banner';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import ResourceView from '../../components/common/ResourceView';
import RowGroup from '../../components/common/RowGroup';
import SectionHeader from '../../components/common/SectionHeader';
import StackScreen from '../../components/layout/StackScreen';
import RemovalSheet from '../../components/security/RemovalSheet';
import useConnection from '../../hooks/useConnection';
import useDevices from '../../hooks/useDevices';
import useFormat from '../../hooks/useFormat';

function getDeviceName(device, t) {
  return device.deviceName ?? t('access.devices.unnamed');
}

function DeviceLists({ devices, onSelect }) {
  const { t, formatDateTime } = useFormat();
  const { isConnected } = useConnection();
  const currentDevice = devices.find(device => device.current);
  const otherDevices = devices.filter(device => !device.current);
  return (
    <>
      <Banner
        tone="primary"
        icon="shield-account"
        title={t('access.devices.introTitle')}
        message={t('access.devices.intro')}
      />
      <SectionHeader subtle title={t('access.devices.current')} />
      <RowGroup>
        <ListRow
          icon="cellphone-check"
          tone="success"
          title={getDeviceName(currentDevice, t)}
          subtitle={t('access.devices.signedIn', { time: formatDateTime(currentDevice.createdAt) })}
        />
      </RowGroup>
      <SectionHeader subtle title={t('access.devices.others')} />
      <RowGroup>
        {otherDevices.length === 0 && (
          <ListRow
            icon="shield-check"
            title={t('access.devices.noOthers')}
            subtitle={t('access.devices.noOthersHint')}
          />
        )}
        {otherDevices.map(device => (
          <ListRow
            key={device.id}
            icon="cellphone"
            title={getDeviceName(device, t)}
            subtitle={t('access.devices.lastUsed', { time: formatDateTime(device.lastUsedAt) })}
            accessory={
              <IconButton
                icon="logout"
                color="error"
                label={t('access.devices.revokeNamed', { name: getDeviceName(device, t) })}
                disabled={!isConnected}
                onPress={() => onSelect(device)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function DevicesScreen() {
  const { t } = useFormat();
  const { devices, revokeDevice } = useDevices();
  const [selectedDevice, setSelectedDevice] = useState(null);
  return (
    <StackScreen title={t('access.devices.title')} onRefresh={devices.refresh}>
      <ResourceView resource={devices}>
        {data => <DeviceLists devices={data} onSelect={setSelectedDevice} />}
      </ResourceView>
      {selectedDevice && (
        <RemovalSheet
          icon="logout"
          title={t('access.devices.revokeTitle')}
          subtitle={getDeviceName(selectedDevice, t)}
          message={t('access.devices.revokeMessage')}
          confirmLabel={t('access.devices.revoke')}
          onRemove={() => revokeDevice(selectedDevice.id)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </StackScreen>
  );
}
