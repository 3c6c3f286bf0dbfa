import { palettes } from './colors';

// The formulas are WCAG 2's.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['muted', 'accent', 'success', 'warning', 'danger', 'info'];

const PAIRS = [
  ['on-fill', 'accent-fill'],
  ['on-fill', 'danger-fill'],
  ...TONES.flatMap((tone) =>
    ['page', 'card', `${tone}-tint`].flatMap((ground) => [
      [`${tone}-text`, ground],
      ['ink', ground],
    ]),
  ),
];

test.each(Object.entries(palettes))('all text reaches 4.5:1 in the %s theme', (_, palette) => {
  expect(PAIRS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});
