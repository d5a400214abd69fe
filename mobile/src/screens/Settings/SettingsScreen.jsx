import { useTranslation } from 'react-i18next';
import NotificationSection from '../../components/alerts/NotificationSection';
import SegmentedControl from '../../components/common/SegmentedControl';
import StackScreen from '../../components/layout/StackScreen';
import AccountSection from '../../components/security/AccountSection';
import SecuritySection from '../../components/security/SecuritySection';
import CurrentSiteCard from '../../components/sites/CurrentSiteCard';
import useLanguage from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  return (
    <StackScreen title={t('settings.title')}>
      <CurrentSiteCard />
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={changeLanguage}
      />
      <SecuritySection />
      <NotificationSection />
      <AccountSection />
    </StackScreen>
  );
}
