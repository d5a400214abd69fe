import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/config/palette';

const TEXT_COLORS = ['text', 'muted', 'primary', 'accent', 'success', 'warning', 'error', 'cold'];
const HERO_TEXT_COLORS = [
  'onHero',
  'mutedOnHero',
  'heroCharge',
  'heroDischarge',
  'heroError',
  'heroStale',
];

const TEXT_PAIRS = [
  ...['background', 'card', 'tint'].flatMap(surface => TEXT_COLORS.map(color => [color, surface])),
  ...HERO_TEXT_COLORS.map(color => [color, 'hero']),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['card', 'error'],
  ['onHeroCharge', 'heroCharge'],
];

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('palette', () => {
  it.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
  ])('gives all %s text a contrast of at least 4.5:1', (_themeName, colors) => {
    expect(
      TEXT_PAIRS.filter(pair => getContrastRatio(pair.map(token => colors[token])) < 4.5),
    ).toEqual([]);
  });
});
