// All lengths are in points.
export const GUTTER = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 560;

export const CARD_PADDING = 12;
export const CARD_BORDER_WIDTH = 1;

/** Without a hinge, the screen scrolls rather than shrink a code below this size. */
export const MIN_CODE_SIZE = 220;

/** Above this font scale, controls drop their labels or stack. */
export const MAX_REGULAR_FONT_SCALE = 1.3;

export const RADII = { card: 26, group: 20, tile: 16, button: 14 };
