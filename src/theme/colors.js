const TINT_BORDER_ALPHA = 0.26;

function parseHexColor(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function applyAlpha(hexColor, alpha) {
  return `rgba(${parseHexColor(hexColor).join(', ')}, ${alpha})`;
}

function blendOnWhite(hexColor, alpha) {
  const channels = parseHexColor(hexColor).map((value) => Math.round(255 + (value - 255) * alpha));
  return `rgb(${channels.join(', ')})`;
}

/** An accent is a text or icon `color` with the `fill` and `border` of its tinted surface. */
function createAccents(colorsByName, getFill) {
  const createAccent = (color) => ({
    color,
    fill: getFill(color),
    border: applyAlpha(color, TINT_BORDER_ALPHA),
  });
  const accents = Object.fromEntries(
    Object.entries(colorsByName).map(([name, color]) => [name, createAccent(color)]),
  );
  return { ...accents, brand: accents.work, success: accents.share, info: accents.both };
}

const SHARED_COLORS = {
  scrim: 'rgba(0, 0, 0, 0.68)',
  codeBackground: '#FFFFFF',
  switchThumb: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#09090E',
  surface: '#13131B',
  surfaceRaised: '#202029',
  border: 'rgba(255, 255, 255, 0.08)',
  foreground: '#F2F2F7',
  mutedForeground: '#A0A0AB',
  accentForeground: '#0C0C14',
  switchTrack: '#3A3A45',
  shadow: 'rgba(0, 0, 0, 0.6)',
  screenGlowOpacity: 0.17,
  accents: createAccents(
    {
      work: '#F97316',
      personal: '#A78BFA',
      both: '#60A5FA',
      share: '#22C55E',
      warning: '#FBBF24',
      danger: '#F87171',
    },
    (color) => applyAlpha(color, 0.1),
  ),
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F3F8',
  surface: '#FFFFFF',
  surfaceRaised: '#EFEFF5',
  border: 'rgba(0, 0, 0, 0.08)',
  foreground: '#0C0C14',
  mutedForeground: '#5F5F6B',
  accentForeground: '#FFFFFF',
  switchTrack: '#C6C6D0',
  shadow: 'rgba(12, 12, 20, 0.2)',
  screenGlowOpacity: 0,
  accents: createAccents(
    {
      work: '#B93C0B',
      personal: '#6D28D9',
      both: '#1D4ED8',
      share: '#166534',
      warning: '#92400E',
      danger: '#B91C1C',
    },
    (color) => blendOnWhite(color, 0.07),
  ),
};
