import { useTranslation } from 'react-i18next';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import Banner from '../common/Banner';

const APPEARANCE_BY_PERMISSION = {
  undetermined: { icon: 'bell-ring-outline', tone: 'primary' },
  denied: { icon: 'bell-off-outline', tone: 'warning' },
};

/** Offers the system prompt or, after a refusal, system settings. Hidden once granted. */
export default function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  const appearance = APPEARANCE_BY_PERMISSION[permission];
  if (!appearance) {
    return null;
  }
  return (
    <Banner
      {...appearance}
      title={t(`alerts.permission.${permission}.title`)}
      message={t(`alerts.permission.${permission}.message`)}
      actionLabel={t(`alerts.permission.${permission}.action`)}
      onAction={permission === 'denied' ? openSettings : requestPermission}
    />
  );
}
