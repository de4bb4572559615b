import { accentColors, colors } from './tokens';

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const computeContrast = (lightColor, darkColor) =>
  (computeLuminance(lightColor) + 0.05) / (computeLuminance(darkColor) + 0.05);

test.each(['background', 'panel', 'raised'])(
  'text and control borders have enough contrast on %s',
  (surface) => {
    const { text, textSecondary, textMuted, positive, warning, error } = colors;
    for (const color of [
      text,
      textSecondary,
      textMuted,
      positive,
      warning,
      error,
      ...Object.values(accentColors),
    ])
      expect(computeContrast(color, colors[surface])).toBeGreaterThanOrEqual(4.5);
    expect(computeContrast(colors.controlBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  },
);
