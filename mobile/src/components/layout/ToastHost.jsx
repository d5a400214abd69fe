import { Pressable, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../config/theme';
import useColors from '../../hooks/useColors';
import Banner from '../common/Banner';

const TOAST_DURATION_MS = 3500;

function Toast({ message: { message, description, tone } }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      role="alert"
      onPress={() => hideMessage()}
      style={[
        styles.toast,
        { boxShadow: `0 6px 20px ${colors.shadow}`, marginTop: insets.top + 8 },
      ]}
    >
      <Banner
        tone={tone}
        icon={tone === 'success' ? 'check-circle' : 'alert-circle'}
        title={message}
        message={description}
      />
    </Pressable>
  );
}

/** Displays the messages of `showToast`. */
export default function ToastHost() {
  return <FlashMessage position="top" duration={TOAST_DURATION_MS} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: { borderRadius: RADII.button, marginHorizontal: SCREEN_MARGIN },
});
