import { useSelector } from 'react-redux';
import { selectFormat } from '../store/selectors/formatSelectors';

/** Returns `t` and the formatters for the current language and the site's time zone. */
export default function useFormat() {
  return useSelector(selectFormat);
}
