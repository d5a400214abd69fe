import { StyleSheet, View } from 'react-native';
import Card from './Card';
import IconTile from './IconTile';
import Typography from './Typography';

/** The first card of a detail screen. `chip` is an element that stands opposite the icon. */
export default function DetailCard({ icon, tone, chip, title, description }) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        {chip}
      </View>
      <View style={styles.text}>
        <Typography role="heading" variant="value">
          {title}
        </Typography>
        {description && <Typography color="muted">{description}</Typography>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    justifyContent: 'space-between',
  },
  text: { gap: 6 },
});
