import { themes } from './theme';

const WCAG_AA_RATIO = 4.5;
const WCAG_AA_CONTROL_RATIO = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, tones }) => {
  it.each([
    ['textPrimary', 'background'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'surfaceTinted'],
    ['primary', 'surfaceTinted'],
    ['onPrimary', 'primary'],
    ['onInverse', 'surfaceInverse'],
    ['primaryOnInverse', 'surfaceInverse'],
    ['onGradientSecondary', 'gradientStart'],
  ] as const)('%s is readable on %s', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThan(WCAG_AA_RATIO);
  });

  it.each(['background', 'surface'] as const)(
    "a field's outline is visible on %s",
    (background) => {
      expect(calculateContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThan(
        WCAG_AA_CONTROL_RATIO,
      );
    },
  );

  it.each(Object.entries(tones))('%s is readable on its own background', (_name, tone) => {
    expect(calculateContrastRatio(tone.foreground, tone.background)).toBeGreaterThan(WCAG_AA_RATIO);
  });
});
