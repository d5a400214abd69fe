import { StyleSheet } from 'react-native';
import Card from './Card';
import IconLabel from './IconLabel';

/** A half-width card with a caption over its value, for a wrapping row. */
export default function ValueTile({ icon, label, style, children, ...cardProps }) {
  return (
    <Card style={[styles.tile, style]} {...cardProps}>
      <IconLabel icon={icon} label={label} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    maxWidth: '100%',
    minWidth: '45%',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
