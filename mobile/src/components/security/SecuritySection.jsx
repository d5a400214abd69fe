import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDevices from '../../hooks/useDevices';
import useLock from '../../hooks/useLock';
import useLockToggle from '../../hooks/useLockToggle';
import useSite from '../../hooks/useSite';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import ToggleRow from '../common/ToggleRow';

export default function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSite();
  const { devices } = useDevices();
  const { hasSensor, isEnabled, sensorIcon } = useLock();
  const setLockEnabled = useLockToggle();
  return (
    <>
      <SectionHeader subtle title={t('access.securitySection')} />
      <RowGroup>
        {(hasSensor || isEnabled) && (
          <ToggleRow
            icon={sensorIcon}
            title={t('access.lock.toggle')}
            subtitle={t('access.lock.toggleHint')}
            value={isEnabled}
            onChange={setLockEnabled}
          />
        )}
        <ListRow
          icon="devices"
          title={t('access.devices.title')}
          subtitle={devices.data && t('access.devices.count', { count: devices.data.length })}
          onPress={() => navigation.navigate('Devices')}
        />
        {site?.role === 'owner' && (
          <ListRow
            icon="account-multiple"
            title={t('access.members.title')}
            subtitle={site.name}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        <ListRow
          icon="key-variant"
          title={t('access.password.title')}
          onPress={() => navigation.navigate('Password')}
        />
      </RowGroup>
    </>
  );
}
