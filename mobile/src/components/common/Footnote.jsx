import { StyleSheet } from 'react-native';
import Typography from './Typography';

/** Small print about the card above it. */
export default function Footnote({ children }) {
  return (
    <Typography variant="caption" color="muted" style={styles.footnote}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  footnote: { marginBottom: 4, marginTop: -4, paddingHorizontal: 4 },
});
