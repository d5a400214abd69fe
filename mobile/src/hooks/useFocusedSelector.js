import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';

const treatAsEqual = () => true;

/** A shallow-comparing `useSelector` that keeps its last value while the screen is hidden. */
export default function useFocusedSelector(selector) {
  return useSelector(selector, useIsFocused() ? shallowEqual : treatAsEqual);
}
