import { StatusBar, StyleSheet, View } from 'react-native';
import Logo from '../../components/common/Logo';
import useColors from '../../hooks/useColors';

/** Continues the native launch screen while the session and the cache are read. */
export default function SplashScreen() {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.hero }]}>
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
