import { useDispatch, useSelector } from 'react-redux';
import { selectSites } from '../store/selectors/siteSelectors';
import { switchSite } from '../store/thunks/siteThunks';

export default function useSites() {
  const dispatch = useDispatch();
  return { sites: useSelector(selectSites), switchSite: siteId => dispatch(switchSite(siteId)) };
}
