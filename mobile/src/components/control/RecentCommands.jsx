import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useCommandHistory from '../../hooks/useCommandHistory';
import FailureBanner from '../common/FailureBanner';
import SectionHeader from '../common/SectionHeader';
import SkeletonCard from '../common/SkeletonCard';
import CommandList from './CommandList';

const RECENT_COMMAND_COUNT = 3;

export default function RecentCommands() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, userId } = useCommandHistory({ autoRefresh: true });
  const { data, failure, refresh } = history;
  const hasMore = data?.items.length > RECENT_COMMAND_COUNT;
  return (
    <>
      <SectionHeader
        title={t('control.history.title')}
        actionLabel={t('control.history.seeAll')}
        onAction={hasMore ? () => navigation.navigate('CommandHistory') : undefined}
      />
      {data && <CommandList commands={data.items.slice(0, RECENT_COMMAND_COUNT)} userId={userId} />}
      {!data && !failure && <SkeletonCard rowCount={RECENT_COMMAND_COUNT} />}
      {!data && failure && <FailureBanner failure={failure} onRetry={refresh} />}
    </>
  );
}
