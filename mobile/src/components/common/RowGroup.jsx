import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';

const DIVIDER_WIDTH = 1;
const IsInRowGroupContext = createContext(false);

/** Returns the top border that a row draws inside a RowGroup, or null outside one. */
export function useRowDividerStyle() {
  const colors = useColors();
  const isInRowGroup = useContext(IsInRowGroupContext);
  return isInRowGroup ? { borderTopColor: colors.divider, borderTopWidth: DIVIDER_WIDTH } : null;
}

/**
 * A card of rows. Each row draws its own divider and the first one is clipped, so a child that
 * renders nothing leaves no stray line. `inset` is for use on a card or sheet.
 */
export default function RowGroup({ inset = false, style, children, ...viewProps }) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: inset ? colors.background : colors.card }, style]}
      {...viewProps}
    >
      <View style={styles.clip}>
        <View style={styles.rows}>
          <IsInRowGroupContext value>{children}</IsInRowGroupContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, paddingHorizontal: 16, paddingVertical: 2 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_WIDTH },
});
