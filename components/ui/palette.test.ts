import palette from './palette.json';

const TONES = Object.keys(palette.light).filter((token) => `${token}Soft` in palette.light);
const TEXT_PAIRS = [
  ...['foreground', 'muted', 'primary', ...TONES].flatMap((text) =>
    ['page', 'card', 'fill'].map((surface) => [text, surface])
  ),
  ...TONES.map((tone) => [tone, `${tone}Soft`]),
  ['foreground', 'graySoft'],
  ['foreground', 'redSoft'],
  ['muted', 'redSoft'],
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
  ['onHeader', 'headerEnd'],
  ['onHeaderMuted', 'headerEnd'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both color schemes define the same tokens', () => {
  expect(Object.keys(palette.dark)).toEqual(Object.keys(palette.light));
});

describe.each(Object.entries(palette))('%s scheme', (_scheme, colors) => {
  test('every text color has a contrast ratio of at least 4.5 on its surfaces', () => {
    expect(
      TEXT_PAIRS.filter(([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5)
    ).toEqual([]);
  });

  test('control outlines have a contrast ratio of at least 3 on a card', () => {
    expect(getContrastRatio(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
