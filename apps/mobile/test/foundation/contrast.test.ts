import { darkColors, lightColors, tones } from '../../src/ui/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger', 'warning', 'info'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  ...['onHero', 'onHeroMuted', 'accent'].map((foreground) => ({ foreground, background: 'hero' })),
  ...['onHero', 'accent'].map((foreground) => ({ foreground, background: 'toast' })),
  { foreground: 'text', background: 'surfaceRaised' },
  { foreground: 'onPrimary', background: 'danger' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onAccent', background: 'accent' },
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_schemeName, colors) => {
  test.each(TEXT_PAIRS)('has legible $foreground on $background', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('has visible input borders', () => {
    expect(getContrastRatio(colors.inputBorder, colors.background)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
