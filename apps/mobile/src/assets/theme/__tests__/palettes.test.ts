import { palettes } from '../palettes';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = [
  ...['text', 'quiet', 'accent', 'danger', 'success', 'warning'].flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
  ]),
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
  ['onWarningFill', 'warningFill'],
  ['quiet', 'disabledFill'],
];

test.each(Object.entries(palettes))('all %s text reaches 4.5:1 on its ground', (_, palette) => {
  const faint = pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5);

  expect(faint).toEqual([]);
});
