import {
  CARD_BORDER_WIDTH,
  CARD_PADDING,
  GUTTER,
  MAX_REGULAR_FONT_SCALE,
  MIN_CODE_SIZE,
} from '@/constants/layout';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 720;
const MIN_TABLET_WIDTH = 600;
const PANE_GAP = 24;

// Without a hinge, the control pane gets this share of the length, within these bounds.
const CONTROL_PANE_SHARE = 0.45;
const MIN_CONTROL_PANE_LENGTH = 260;
const MAX_CONTROL_PANE_LENGTH = 380;

// A hinge this close to an edge, as in split-screen mode, leaves no room for a second pane.
const MIN_SEGMENT_LENGTH = 200;

const X_AXIS = { position: 'left', length: 'width', crossLength: 'height' };
const Y_AXIS = { position: 'top', length: 'height', crossLength: 'width' };

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function getContentFrame(window, insets) {
  const left = insets.left + GUTTER;
  const top = Math.max(insets.top, GUTTER);
  return {
    left,
    top,
    width: Math.max(window.width - insets.right - GUTTER - left, 0),
    height: Math.max(window.height - Math.max(insets.bottom, GUTTER) - top, 0),
  };
}

/** Returns the parts of `frame` before `gapStart` and after `gapEnd` on `axis`. */
function splitFrame(frame, axis, gapStart, gapEnd) {
  const start = frame[axis.position];
  const end = start + frame[axis.length];
  const secondStart = clampValue(gapEnd, start, end);
  return [
    { ...frame, [axis.length]: clampValue(gapStart, start, end) - start },
    { ...frame, [axis.position]: secondStart, [axis.length]: end - secondStart },
  ];
}

function getHingePanes(frame, hinge) {
  const isVertical = hinge.orientation === 'vertical';
  const axis = isVertical ? X_AXIS : Y_AXIS;
  const hingeStart = isVertical ? hinge.x : hinge.y;
  const hingeEnd = hingeStart + hinge[axis.length];
  const [first, second] = splitFrame(frame, axis, hingeStart - GUTTER, hingeEnd + GUTTER);

  if (Math.min(first[axis.length], second[axis.length]) >= MIN_SEGMENT_LENGTH) {
    return [first, second];
  }
  return [first[axis.length] >= second[axis.length] ? first : second];
}

function getFlatPanes(frame, window) {
  const isLandscape = window.width > window.height;
  if (!isLandscape && window.width < MIN_TABLET_WIDTH) {
    return [frame];
  }

  const axis = isLandscape ? X_AXIS : Y_AXIS;
  const controlLength = clampValue(
    Math.round(frame[axis.length] * CONTROL_PANE_SHARE),
    MIN_CONTROL_PANE_LENGTH,
    MAX_CONTROL_PANE_LENGTH,
  );
  const codeLength = Math.min(
    frame[axis.length] - PANE_GAP - controlLength,
    frame[axis.crossLength],
  );
  if (codeLength < MIN_CODE_SIZE) {
    return [frame];
  }
  const codeEnd = frame[axis.position] + codeLength;
  return splitFrame(frame, axis, codeEnd, codeEnd + PANE_GAP);
}

// In one pane the code shares its card with text, and takes the height that the text leaves.
function getCodeSize(codePane, hasTwoPanes) {
  if (hasTwoPanes) {
    const size = Math.min(codePane.width, codePane.height);
    return { min: size, max: size };
  }
  const max = Math.max(codePane.width - 2 * (CARD_PADDING + CARD_BORDER_WIDTH), 0);
  return { min: Math.min(MIN_CODE_SIZE, max), max };
}

/**
 * Places the code for a `window` of `{ width, height, fontScale }`, its safe-area `insets` and a
 * separating `hinge` or null. Panes are `{ left, top, width, height }` in window points, and
 * `controlPane` is null when the controls share `codePane`.
 */
export function computeCodeLayout({ window, insets, hinge }) {
  const frame = getContentFrame(window, insets);
  const [codePane, controlPane = null] = hinge
    ? getHingePanes(frame, hinge)
    : getFlatPanes(frame, window);
  const hasTwoPanes = controlPane !== null;

  return {
    codePane,
    controlPane,
    codeSize: getCodeSize(codePane, hasTwoPanes),
    dialogPane: hinge ? (controlPane ?? codePane) : frame,
    isCompact:
      hasTwoPanes ||
      codePane.width + 2 * GUTTER < MIN_REGULAR_WIDTH ||
      codePane.height + 2 * GUTTER < MIN_REGULAR_HEIGHT ||
      window.fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
