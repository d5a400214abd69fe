import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_MARGIN, TAB_BAR_OVERLAP } from '../../config/theme';
import useColors from '../../hooks/useColors';
import FocusedStatusBar from './FocusedStatusBar';
import Hero from './Hero';
import PullToRefresh from './PullToRefresh';

/** A tab's screen whose `hero` starts under the status bar and scrolls away with the cards. */
export default function HeroScreen({ hero, onRefresh, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const backdropStyle = [styles.backdrop, { backgroundColor: colors.hero }];
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <FocusedStatusBar onHero />
      <View style={[backdropStyle, styles.overscrollBackdrop]} />
      <ScrollView
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={50}
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        contentContainerStyle={{ backgroundColor: colors.background, flexGrow: 1 }}
      >
        <Hero>
          <View style={styles.hero}>{hero}</View>
        </Hero>
        <View style={styles.cards}>{children}</View>
      </ScrollView>
      {isScrolled && <View style={[backdropStyle, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { left: 0, position: 'absolute', right: 0, top: 0 },
  // Shows above the hero when iOS bounces the content.
  overscrollBackdrop: { height: '40%' },
  hero: { padding: SCREEN_MARGIN, paddingTop: 8 },
  cards: {
    gap: CARD_GAP,
    paddingBottom: TAB_BAR_OVERLAP + SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: CARD_GAP,
  },
});
