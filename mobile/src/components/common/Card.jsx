import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import PressableSurface from './PressableSurface';
import Typography from './Typography';

/** `caption` stands opposite `title`. With `onPress` the whole card is a button. */
export default function Card({ title, caption, onPress, style, children, ...containerProps }) {
  const colors = useColors();
  const Container = onPress ? PressableSurface : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...containerProps}
    >
      {title && (
        <View style={styles.header}>
          <Typography role="heading" variant="cardTitle" style={styles.headerText}>
            {title}
          </Typography>
          {caption && (
            <Typography variant="caption" color="muted" style={styles.headerText}>
              {caption}
            </Typography>
          )}
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, gap: 12, padding: 16 },
  header: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  headerText: { flexShrink: 1 },
});
