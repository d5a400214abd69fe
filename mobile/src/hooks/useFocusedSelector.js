import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

const treatAsEqual = () => true;

/** A `useSelector` that keeps its last value while the screen is hidden. */
export default function useFocusedSelector(selector, isEqual = shallowEqual) {
  return useSelector(selector, useIsFocused() ? isEqual : treatAsEqual);
}
