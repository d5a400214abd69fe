import { useTranslation } from 'react-i18next';
import ResourceView from '../../components/common/ResourceView';
import StackScreen from '../../components/layout/StackScreen';
import DeletionRequestForm from '../../components/security/DeletionRequestForm';
import ScheduledDeletion from '../../components/security/ScheduledDeletion';
import useAccount from '../../hooks/useAccount';
import useScreenExit from '../../hooks/useScreenExit';
import { showToast } from '../../utils/toast';

export default function AccountDeletionScreen() {
  const { goBack } = useScreenExit();
  const { t } = useTranslation();
  const { account, requestDeletion, cancelDeletion } = useAccount();
  const scheduledFor = account.data?.deletionScheduledFor;

  async function handleCancel() {
    const error = await cancelDeletion();
    if (!error) {
      showToast({ tone: 'success', title: t('access.deletion.cancelled') });
      goBack();
    }
    return error;
  }

  // Both views explain a lost connection themselves, so ResourceView covers only missing data.
  return (
    <StackScreen title={t('access.deletion.title')}>
      {!account.data && <ResourceView resource={account} />}
      {account.data && !scheduledFor && <DeletionRequestForm onRequest={requestDeletion} />}
      {scheduledFor && <ScheduledDeletion scheduledFor={scheduledFor} onCancel={handleCancel} />}
    </StackScreen>
  );
}
