import { StyleSheet, View } from 'react-native';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Typography from '../common/Typography';

/** The empty state of one card, on a screen whose other cards have content. */
export default function MessageCard({ icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <View accessible style={styles.text}>
        <Typography variant="cardTitle" align="center">
          {title}
        </Typography>
        <Typography variant="caption" color="muted" align="center">
          {message}
        </Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24 },
  text: { alignSelf: 'stretch', gap: 4 },
});
