import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Typography from '../../components/common/Typography';
import SignInForm from '../../components/security/SignInForm';
import SignInHero from '../../components/security/SignInHero';
import useColors from '../../hooks/useColors';
import useSession from '../../hooks/useSession';

// The full hero and the form need this height at the default font scale.
const FULL_LAYOUT_HEIGHT = 620;
const REASON_BANNER_HEIGHT = 110;

export default function SignInScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [heightAboveKeyboard, setHeightAboveKeyboard] = useState(windowHeight);
  const { signOutReason } = useSession();
  const requiredHeight = FULL_LAYOUT_HEIGHT + (signOutReason ? REASON_BANNER_HEIGHT : 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle="light-content" />
      <View
        style={styles.screen}
        onLayout={event => setHeightAboveKeyboard(event.nativeEvent.layout.height)}
      >
        <SignInHero compact={heightAboveKeyboard < requiredHeight * fontScale} />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          <Typography role="heading" variant="value">
            {t('access.signIn.title')}
          </Typography>
          <SignInForm />
          <Typography variant="caption" color="muted" align="center" style={styles.help}>
            {t('access.signIn.help')}
          </Typography>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 14, paddingHorizontal: 20, paddingTop: 24 },
  help: { marginTop: 6 },
});
