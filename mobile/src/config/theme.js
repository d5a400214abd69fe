import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './palette';

// Android resolves a family by file name and iOS by PostScript name; these are both.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** `maxScale` caps the system font scale for text that is already large or has a fixed frame. */
export const TEXT_VARIANTS = {
  gauge: { fontSize: 56, lineHeight: 64, weight: 'bold', maxScale: 1 },
  display: { fontSize: 40, lineHeight: 48, weight: 'bold', maxScale: 1.2 },
  screenTitle: { fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: 1.2 },
  value: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.5 },
  cardTitle: { fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 18, weight: 'semibold', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', maxScale: 2 },
  chip: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 2 },
  tabLabel: { fontSize: 11, lineHeight: 14, weight: 'medium', maxScale: 1 },
};

/** The label and the placeholder of an input cannot wrap. */
export const MAX_INPUT_FONT_SCALE = 1.4;

export const RADII = { hero: 30, sheet: 28, card: 20, button: 16, tile: 12, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.5;
export const SPRING_CONFIG = { damping: 22, stiffness: 220, mass: 1 };

/** Height by which the tab bar's disc and round corners cover the screen above it. */
export const TAB_BAR_OVERLAP = 36;

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...paperTheme.colors,
      ...colors,
      surface: colors.card,
      surfaceVariant: colors.tint,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outlineVariant: colors.divider,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
