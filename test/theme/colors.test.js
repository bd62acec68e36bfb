import { darkColors, lightColors } from '../../src/theme/colors';

const PAGE_TEXT_TOKENS = ['text', 'mutedText', 'accent', 'success', 'warning', 'danger'];
const TOKEN_PAIRS = [
  ...PAGE_TEXT_TOKENS.flatMap((text) =>
    ['background', 'surface', 'fill'].map((fill) => [text, fill]),
  ),
  ['text', 'raisedSurface'],
  ['text', 'primaryTint'],
  ['mutedText', 'primaryTint'],
  ['accent', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onDanger', 'dangerFill'],
  ['primary', 'navy'],
];

// Relative luminance and contrast ratio as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, fillColor) {
  const luminances = [textColor, fillColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('contrast in the %s theme is at least 4.5', (_, colors) => {
  test.each(TOKEN_PAIRS)('for %s on %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(colors.tones))('for the %s tone', (_, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(colors.moneyCardGradient)('for money card text on %s', (fill) => {
    expect(calculateContrast(colors.onNavy, fill)).toBeGreaterThanOrEqual(4.5);
    expect(calculateContrast(colors.onNavyMuted, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
