import { useNavigation } from '@react-navigation/native';

/** Navigation for after a request. It does nothing if the user has left the screen meanwhile. */
export default function useScreenExit() {
  const navigation = useNavigation();
  return {
    goBack: () => navigation.isFocused() && navigation.goBack(),
    popToTop: () => navigation.isFocused() && navigation.popToTop(),
  };
}
