import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_MARGIN } from '../../config/theme';
import useColors from '../../hooks/useColors';
import FocusedStatusBar from './FocusedStatusBar';
import PullToRefresh from './PullToRefresh';

/**
 * The structure that TabScreen and StackScreen share: a fixed `header`, scrolling content and a
 * fixed `footer`. With `scrollable={false}` the child is a list that scrolls and pads itself.
 */
export default function ScreenFrame({
  header,
  footer,
  bottomInset,
  scrollable = true,
  scrollRef,
  onRefresh,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomPaddingStyle = { paddingBottom: bottomInset + SCREEN_MARGIN };
  return (
    // Android draws edge to edge and does not resize the window, so both systems need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <FocusedStatusBar />
      {header}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[styles.content, !footer && bottomPaddingStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.footer, bottomPaddingStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingBottom: 4, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
