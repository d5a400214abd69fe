import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import Banner from './Banner';

/** Says why the data is not current (`status`) and when it was obtained (`cachedAt`). */
export default function CacheBanner({ status, cachedAt, ...bannerProps }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const title = t('common.cachedAt', {
    status: t(`common.status.${status}`),
    time: formatTimestamp(cachedAt),
  });
  return <Banner {...STATUS_APPEARANCE[status]} title={title} {...bannerProps} />;
}
