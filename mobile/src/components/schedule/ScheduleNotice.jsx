import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS, STATUS_APPEARANCE } from '../../config/appearance';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import Banner from '../common/Banner';

/** Explains why slots cannot be changed, or will not run. */
export default function ScheduleNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readOnlyReason, isConnected, isSiteOffline, isInOtherMode } = useScheduleAccess();

  if (readOnlyReason) {
    return (
      <Banner
        tone="primary"
        icon="eye-outline"
        title={t(`control.readOnly.${readOnlyReason}.title`)}
        message={t(`control.readOnly.${readOnlyReason}.message`)}
      />
    );
  }
  if (!isConnected) {
    return <Banner tone="primary" icon="lock-outline" title={t('common.connectToControl')} />;
  }
  if (isInOtherMode) {
    return (
      <Banner
        tone="primary"
        icon={MODE_ICONS.arbitrage}
        title={t('schedule.notices.otherMode')}
        actionLabel={t('schedule.notices.changeMode')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Control' })}
      />
    );
  }
  return (
    isSiteOffline && (
      <Banner
        icon={STATUS_APPEARANCE.siteOffline.icon}
        title={t('common.status.siteOffline')}
        message={t('schedule.notices.siteOffline')}
      />
    )
  );
}
