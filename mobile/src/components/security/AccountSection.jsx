import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useAccount from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import useSession from '../../hooks/useSession';
import ConfirmationSheet from '../common/ConfirmationSheet';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

export default function AccountSection() {
  const { t, formatDateTime } = useFormat();
  const navigation = useNavigation();
  const { signOut } = useSession();
  const { email, deletionScheduledFor } = useAccount().account.data ?? {};
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SectionHeader subtle title={t('access.accountSection')} />
      <RowGroup>
        <ListRow
          icon="logout"
          title={t('access.signOut.action')}
          subtitle={email}
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon={deletionScheduledFor ? 'delete-clock-outline' : 'trash-can-outline'}
          tone="error"
          title={t(deletionScheduledFor ? 'access.deletion.scheduled' : 'access.deletion.request')}
          subtitle={
            deletionScheduledFor &&
            t('access.deletion.scheduledFor', { time: formatDateTime(deletionScheduledFor) })
          }
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
      <ConfirmationSheet
        visible={isConfirming}
        icon="logout"
        title={t('access.signOut.title')}
        message={t('access.signOut.message')}
        confirmLabel={t('access.signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
