import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import FailureState from '../../components/common/FailureState';
import ScreenFrame from '../../components/layout/ScreenFrame';
import usePendingCallback from '../../hooks/usePendingCallback';
import useSiteList from '../../hooks/useSiteList';
import SplashScreen from '../Splash/SplashScreen';

/** Stands in for the tabs until the account has a site: loading, failed, or really empty. */
export default function NoSitesScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data, failure, refresh } = useSiteList();
  const [handleRetry, isRetrying] = usePendingCallback(refresh);
  if (!data && !failure) {
    return <SplashScreen />;
  }
  return (
    <ScreenFrame
      bottomInset={insets.bottom}
      footer={
        <Button
          variant="text"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {failure ? (
        <FailureState failure={failure} onRetry={refresh} />
      ) : (
        <EmptyState
          icon="battery-off-outline"
          title={t('sites.none.title')}
          message={t('sites.none.message')}
          actionLabel={t('common.retry')}
          loading={isRetrying}
          onAction={handleRetry}
        />
      )}
    </ScreenFrame>
  );
}
