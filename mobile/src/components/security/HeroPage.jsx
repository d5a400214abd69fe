import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../config/theme';
import Icon from '../common/Icon';
import IconLabel from '../common/IconLabel';
import Logo from '../common/Logo';
import Typography from '../common/Typography';
import Hero from '../layout/Hero';

const COMPACT_WINDOW_HEIGHT = 740;

/** A full-screen message that replaces the app. `children` are its buttons. */
export default function HeroPage({
  title,
  message,
  icon,
  iconColor = 'onHero',
  warning,
  children,
}) {
  const { colors, dark } = useTheme();
  const warningBackground = dark ? colors.heroPanel : colors.warningContainer;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const iconSize = isCompact ? 44 : 80;
  const outerCircleStyle = { backgroundColor: colors.heroCircle, padding: iconSize / 4 };
  const innerCircleStyle = { backgroundColor: colors.heroCircle, width: iconSize * 1.8 };
  return (
    <Hero fullScreen>
      <StatusBar barStyle="light-content" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.body}>
          <View style={styles.header}>
            <Logo size={isCompact ? 44 : 64} />
            <Typography
              role="heading"
              variant={isCompact ? 'value' : 'screenTitle'}
              color="onHero"
              align="center"
              style={!isCompact && styles.spacedTitle}
            >
              {title}
            </Typography>
            <Typography color="mutedOnHero" align="center">
              {message}
            </Typography>
          </View>
          <View style={[styles.emblem, { gap: iconSize / 3 }]}>
            <View style={[styles.outerCircle, outerCircleStyle]}>
              <View style={[styles.innerCircle, innerCircleStyle]}>
                <Icon name={icon} size={iconSize} color={iconColor} />
              </View>
            </View>
            <View aria-live="polite" style={styles.warningArea}>
              {warning && (
                <View style={[styles.warning, { backgroundColor: warningBackground }]}>
                  <IconLabel icon="alert" label={warning} weight="semibold" color="warning" />
                </View>
              )}
            </View>
          </View>
        </View>
        {children}
      </ScrollView>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: 20, paddingVertical: 12 },
  body: { flexGrow: 1, gap: 12, justifyContent: 'space-evenly' },
  header: { alignItems: 'center', gap: 8 },
  spacedTitle: { marginTop: 16 },
  emblem: { alignItems: 'center' },
  outerCircle: { borderRadius: RADII.pill },
  innerCircle: {
    alignItems: 'center',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  // Reserved so that the icon does not move when a warning appears.
  warningArea: { maxWidth: '100%', minHeight: 34 },
  warning: { borderRadius: RADII.card, paddingHorizontal: 14, paddingVertical: 8 },
});
