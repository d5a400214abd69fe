import { RefreshControl } from 'react-native';
import useColors from '../../hooks/useColors';
import usePendingCallback from '../../hooks/usePendingCallback';

/** The `refreshControl` of a scroll view. Android passes the scroll view itself as `children`. */
export default function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const colors = useColors();
  const [handleRefresh, isRefreshing] = usePendingCallback(onRefresh);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      tintColor={colors.outline}
      {...refreshControlProps}
    />
  );
}
