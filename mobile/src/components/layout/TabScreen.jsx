import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN, TAB_BAR_OVERLAP } from '../../config/theme';
import Typography from '../common/Typography';
import ScreenFrame from './ScreenFrame';

// The header does not scroll, so it must leave room for the content.
const SUBTITLE_MAX_FONT_SCALE = 1.4;

/** A tab's screen. `trailing` stands opposite the title; `notice` stays visible while scrolling. */
export default function TabScreen({ title, subtitle, trailing, notice, ...frameProps }) {
  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Typography role="heading" variant="screenTitle" style={styles.title}>
            {title}
          </Typography>
          {trailing}
        </View>
        {Boolean(subtitle) && (
          <Typography
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={SUBTITLE_MAX_FONT_SCALE}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      {notice}
    </View>
  );
  return <ScreenFrame header={header} bottomInset={TAB_BAR_OVERLAP} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: {
    gap: CARD_GAP,
    paddingBottom: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  heading: { gap: 2, paddingHorizontal: 4 },
  titleRow: {
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
});
