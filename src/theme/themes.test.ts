import { type ColorName, darkTheme, lightTheme } from './themes';

const AA_TEXT_CONTRAST = 4.5;
const AA_CONTROL_CONTRAST = 3;

const SURFACES: ColorName[] = ['page', 'card', 'inset'];
const SURFACE_TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'primary',
  'link',
  'danger',
  'success',
  'warning',
];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...SURFACES.flatMap((surface) =>
    SURFACE_TEXT_COLORS.map((text): [ColorName, ColorName] => [text, surface]),
  ),
  ['text', 'raised'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHeader', 'header'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ['onNavy', 'navy'],
];

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tints }) => {
  test.each(TEXT_PAIRS)('%s on %s meets AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
  });

  test.each(['outline', 'checkbox'] as const)('%s on card meets AA for controls', (control) => {
    expect(getContrastRatio(colors[control], colors.card)).toBeGreaterThanOrEqual(AA_CONTROL_CONTRAST);
  });

  describe.each(Object.entries(tints))('%s tint', (_tintName, tint) => {
    test.each([
      ['its text on its background', tint.text, tint.background],
      ['its text on card', tint.text, colors.card],
      ['its text on page', tint.text, colors.page],
      ['text on its background', colors.text, tint.background],
      ['textSecondary on its background', colors.textSecondary, tint.background],
    ])('%s meets AA', (_pair, text, background) => {
      expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(AA_TEXT_CONTRAST);
    });
  });
});
