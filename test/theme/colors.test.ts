import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

/** Returns the WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const tones = Object.entries(colors.tone);
  const textColors = [
    ...Object.entries(colors.text),
    ...tones.map(([name, tone]) => [name, tone.text]),
  ];
  return [
    ...textColors.flatMap(([name, color]) =>
      ['page', 'card'].map(surface => [
        `${name} text on the ${surface}`,
        color,
        colors.background[surface],
      ])
    ),
    ...tones.map(([name, tone]) => [
      `${name} text on its tint`,
      tone.text,
      tone.tint,
    ]),
    ...['primary', 'accent', 'danger', 'banner'].map(name => [
      `text on ${name}`,
      colors[name].contrast,
      colors[name].main,
    ]),
    ['a caption on banner', colors.banner.caption, colors.banner.main],
  ];
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(listTextPairs(colors))(
    'gives %s a contrast of at least 4.5',
    (_, textColor, backgroundColor) => {
      expect(
        getContrastRatio(textColor, backgroundColor)
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});
