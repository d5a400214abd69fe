import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';

const APPEARANCE_BY_REASON = {
  viewer: { icon: 'eye-outline', tone: 'primary' },
  monitoringOnly: { icon: 'monitor-eye', tone: 'primary' },
  conflict: { icon: 'alert', tone: 'error' },
};

/** `reason` is the `readOnlyReason` of `useCommands`. */
export default function ReadOnlyNotice({ reason }) {
  const { t } = useTranslation();
  return (
    <Banner
      {...APPEARANCE_BY_REASON[reason]}
      title={t(`control.readOnly.${reason}.title`)}
      message={t(`control.readOnly.${reason}.message`)}
    />
  );
}
