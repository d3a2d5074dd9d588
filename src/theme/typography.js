// Each weight is its own font family. Android falls back to the system font when a custom family
// is combined with fontWeight.
const SORA_BOLD = 'Sora_700Bold';
const SORA_SEMIBOLD = 'Sora_600SemiBold';
const SANS_MEDIUM = 'DMSans_500Medium';
const SANS_SEMIBOLD = 'DMSans_600SemiBold';
const SANS_BOLD = 'DMSans_700Bold';

export const TEXT_STYLES = {
  display: { fontFamily: SORA_BOLD, fontSize: 30, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: SORA_BOLD, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: SORA_SEMIBOLD, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: SANS_BOLD, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: SANS_MEDIUM, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: SANS_MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: SANS_MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SANS_BOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: SANS_SEMIBOLD, fontSize: 12, lineHeight: 16 },
  groupTitle: {
    fontFamily: SANS_BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

/** iOS grows titles less than body text. These variants follow the system's title curves. */
export const DYNAMIC_TYPE_RAMPS = { display: 'largeTitle', title: 'title2' };
