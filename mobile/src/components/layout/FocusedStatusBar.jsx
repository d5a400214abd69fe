import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Sets the status bar style while its screen is focused; `onHero` forces light content. */
export default function FocusedStatusBar({ onHero = false }) {
  const isFocused = useIsFocused();
  const theme = useTheme();
  return (
    isFocused && <StatusBar barStyle={onHero || theme.dark ? 'light-content' : 'dark-content'} />
  );
}
