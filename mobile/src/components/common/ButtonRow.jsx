import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useIsLargeText from '../../hooks/useIsLargeText';

/** Buttons of equal width side by side, or stacked at large font scales. */
export default function ButtonRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      {Children.map(children, button => (
        <View style={!isLargeText && styles.column}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
