import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import useConnection from '../../hooks/useConnection';
import Banner from './Banner';

/** Explains the disabled controls while the server cannot be reached. */
export default function ConnectionNotice(bannerProps) {
  const { t } = useTranslation();
  const { connectionStatus, isConnected } = useConnection();
  if (isConnected) {
    return null;
  }
  return (
    <Banner
      {...STATUS_APPEARANCE[connectionStatus]}
      title={t('common.connectToControl')}
      {...bannerProps}
    />
  );
}
