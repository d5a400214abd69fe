import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ResourceView from '../../components/common/ResourceView';
import CommandList from '../../components/control/CommandList';
import StackScreen from '../../components/layout/StackScreen';
import useCommandHistory from '../../hooks/useCommandHistory';
import usePendingCallback from '../../hooks/usePendingCallback';
import { getRequestFailure } from '../../utils/requestFailure';
import { showToast } from '../../utils/toast';

export default function CommandHistoryScreen() {
  const { t } = useTranslation();
  const { history, userId, loadEarlierCommands } = useCommandHistory({ autoRefresh: false });
  const [handleLoadMore, isLoadingMore] = usePendingCallback(async () => {
    const error = await loadEarlierCommands();
    if (error) {
      showToast({ tone: 'error', title: t(`common.status.${getRequestFailure(error)}`) });
    }
  });

  return (
    <StackScreen title={t('control.history.title')} onRefresh={history.refresh}>
      <ResourceView resource={history}>
        {({ items, nextCursor }) => (
          <>
            <CommandList commands={items} userId={userId} />
            {nextCursor && (
              <Button
                variant="tonal"
                label={t('control.history.loadMore')}
                loading={isLoadingMore}
                onPress={handleLoadMore}
              />
            )}
          </>
        )}
      </ResourceView>
    </StackScreen>
  );
}
