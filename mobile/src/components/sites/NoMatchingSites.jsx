import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function NoMatchingSites() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('sites.noMatch.title')}
      message={t('sites.noMatch.message')}
    />
  );
}
