import { useTranslation } from 'react-i18next';
import AlarmAcknowledgement from '../../components/alerts/AlarmAcknowledgement';
import AlarmDetails from '../../components/alerts/AlarmDetails';
import EmptyState from '../../components/common/EmptyState';
import ResourceView from '../../components/common/ResourceView';
import StackScreen from '../../components/layout/StackScreen';
import useAlarm from '../../hooks/useAlarm';

export default function AlertDetailScreen({ route }) {
  const { t } = useTranslation();
  const { resource, isMissing, acknowledge } = useAlarm(route.params.alarmId);

  if (isMissing) {
    return (
      <StackScreen title={t('alerts.detail.title')}>
        <EmptyState
          icon="bell-remove-outline"
          title={t('alerts.detail.missingTitle')}
          message={t('alerts.detail.missingMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('alerts.detail.title')}
      footer={
        resource.data && <AlarmAcknowledgement alarm={resource.data} onAcknowledge={acknowledge} />
      }
      onRefresh={resource.refresh}
    >
      <ResourceView resource={resource}>{alarm => <AlarmDetails alarm={alarm} />}</ResourceView>
    </StackScreen>
  );
}
