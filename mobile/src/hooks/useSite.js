import { useSelector } from 'react-redux';
import { selectSite } from '../store/selectors/siteSelectors';

/** Returns the selected site. It is null only on the screens of an account without sites. */
export default function useSite() {
  return useSelector(selectSite);
}
