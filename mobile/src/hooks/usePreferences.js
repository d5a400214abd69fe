import { useDispatch, useSelector } from 'react-redux';
import { prefsResource } from '../store/resources/alarmResources';
import { selectPrefs } from '../store/selectors/preferenceSelectors';
import { updatePrefs } from '../store/thunks/preferenceThunks';
import useResource from './useResource';

/** `prefs` holds the defaults until `resource.data` has loaded. `updatePrefs` never rejects. */
export default function usePreferences() {
  const dispatch = useDispatch();
  return {
    resource: useResource(prefsResource),
    prefs: useSelector(selectPrefs),
    updatePrefs: changes => dispatch(updatePrefs(changes)),
  };
}
