import { processColor } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

/** Paints `layers` over each other, first to last, and returns the RGB channels of the result. */
function compositeColors(layers) {
  return layers.map(processColor).reduce(
    (channels, argb) => {
      const alpha = (argb >>> 24) / 255;
      return [16, 8, 0].map(
        (shift, index) => ((argb >>> shift) & 255) * alpha + channels[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

// Relative luminance as WCAG 2 defines it.
function computeLuminance(layers) {
  const [red, green, blue] = compositeColors(layers)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes a contrast of 21 for black on white', () => {
  expect(computeContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme has a contrast of 4.5 or more', (_, colors) => {
  const accents = Object.entries(colors.accents);

  test.each(['background', 'surface', 'surfaceRaised'])('for text on %s', (surfaceName) => {
    for (const textColor of [colors.foreground, colors.mutedForeground]) {
      expect(computeContrast(textColor, [colors[surfaceName]])).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(accents)('for text on the %s tint', (_, { color, fill }) => {
    for (const textColor of [color, colors.foreground, colors.mutedForeground]) {
      expect(computeContrast(textColor, [colors.surface, fill])).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(accents)('for %s text on the background', (_, { color }) => {
    expect(computeContrast(color, [colors.background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(accents)('for the label of a %s button', (_, { color }) => {
    expect(computeContrast(colors.accentForeground, [color])).toBeGreaterThanOrEqual(4.5);
  });
});
