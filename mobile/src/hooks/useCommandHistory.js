import { MINUTE_MS } from '@komora/domain/time';
import { useDispatch, useSelector } from 'react-redux';
import { commandHistoryResource } from '../store/resources/commandResources';
import { loadEarlierCommands } from '../store/thunks/commandThunks';
import useResource from './useResource';
import useSite from './useSite';

/** A refresh returns to the first page, so a paged list turns `autoRefresh` off. */
export default function useCommandHistory({ autoRefresh }) {
  const dispatch = useDispatch();
  const site = useSite();
  return {
    history: useResource(commandHistoryResource, site.id, {
      refreshIntervalMs: autoRefresh ? MINUTE_MS : undefined,
    }),
    userId: useSelector(state => state.session.userId),
    loadEarlierCommands: () => dispatch(loadEarlierCommands(site.id)),
  };
}
