import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { RADII } from '../../config/theme';
import useColors from '../../hooks/useColors';
import useIsCovered from '../../hooks/useIsCovered';
import IconTile from './IconTile';
import Typography from './Typography';

/**
 * A bottom sheet controlled by `visible`. `onClose` fires once it has closed, also after a drag, the
 * backdrop or Android's back button. Children are mounted only while it is on screen.
 */
export default function Sheet({ visible, onClose, icon, tone, title, subtitle, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const sheetRef = useRef(null);
  // A sheet is a native modal: neither another screen nor the lock's cover is drawn over it.
  const isOpen = useIsFocused() && visible;
  const isCovered = useIsCovered();

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else if (sheetRef.current.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={() => onClose()}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      indicatorStyle={{ ...styles.handle, backgroundColor: colors.divider }}
      containerStyle={{ ...styles.container, backgroundColor: colors.card }}
    >
      <ScrollView
        testID="sheet-content"
        style={isCovered && styles.covered}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <View style={styles.headerText}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            {subtitle && (
              <Typography variant="caption" color="muted">
                {subtitle}
              </Typography>
            )}
          </View>
        </View>
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { height: 4, marginTop: 10, width: 40 },
  content: { gap: 12, paddingBottom: 16, paddingHorizontal: 20, paddingTop: 8 },
  covered: { opacity: 0 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  headerText: { flex: 1 },
});
