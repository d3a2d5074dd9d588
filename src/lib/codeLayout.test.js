import * as fc from 'fast-check';

import { computeCodeLayout } from '@/lib/codeLayout';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function computeLayout(width, height, { fontScale = 1, insets, hinge = null } = {}) {
  return computeCodeLayout({
    window: { width, height, fontScale },
    insets: { ...NO_INSETS, ...insets },
    hinge,
  });
}

test('lets the code range from 220 to 332 points on a 390-point phone', () => {
  expect(computeLayout(390, 844).codeSize).toEqual({ min: 220, max: 332 });
});

test('shrinks the code below 220 points only to the available width', () => {
  expect(computeLayout(260, 600).codeSize).toEqual({ min: 202, max: 202 });
});

test('gives the code the full height in landscape', () => {
  const insets = { left: 47, right: 47, bottom: 21 };

  expect(computeLayout(844, 390, { insets }).codePane).toEqual({
    left: 63,
    top: 16,
    width: 353,
    height: 353,
  });
});

test.each([
  ['a phone', 390, 844, false],
  ['a small split-screen window', 400, 380, false],
  ['a phone in landscape', 568, 320, true],
  ['a tablet', 820, 1180, true],
])('decides the pane count for %s', (_, width, height, hasTwoPanes) => {
  expect(computeLayout(width, height).controlPane !== null).toBe(hasTwoPanes);
});

test.each([
  [390, 844, 1.3, false],
  [390, 844, 1.35, true],
  [375, 667, 1, true],
  [320, 844, 1, true],
])('sets isCompact for %ix%i at font scale %d to %s', (width, height, fontScale, isCompact) => {
  expect(computeLayout(width, height, { fontScale }).isCompact).toBe(isCompact);
});

test('uses only the larger segment when the hinge is near an edge', () => {
  const hinge = { orientation: 'vertical', x: 60, y: 0, width: 0, height: 800 };

  expect(computeLayout(500, 800, { hinge })).toMatchObject({
    codePane: { left: 76, width: 408 },
    controlPane: null,
  });
});

describe('for any window, insets and hinge', () => {
  const length = fc.integer({ min: 280, max: 1400 });
  const inset = fc.integer({ min: 0, max: 62 });
  const thickness = fc.integer({ min: 0, max: 40 });

  function createHinges({ width, height }) {
    return fc.oneof(
      fc
        .record({ x: fc.nat(width), width: thickness })
        .map((hinge) => ({ ...hinge, orientation: 'vertical', y: 0, height })),
      fc
        .record({ y: fc.nat(height), height: thickness })
        .map((hinge) => ({ ...hinge, orientation: 'horizontal', x: 0, width })),
    );
  }

  const inputs = fc
    .record({ width: length, height: length, fontScale: fc.constantFrom(1, 2, 3.1) })
    .chain((window) =>
      fc.record({
        window: fc.constant(window),
        insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
        hinge: fc.option(createHinges(window), { freq: 3 }),
      }),
    );

  function assertProperty(checkLayout) {
    fc.assert(
      fc.property(inputs, (input) => checkLayout(computeCodeLayout(input), input)),
      PROPERTY_OPTIONS,
    );
  }

  function areDisjoint(first, second) {
    return (
      first.left + first.width <= second.left ||
      second.left + second.width <= first.left ||
      first.top + first.height <= second.top ||
      second.top + second.height <= first.top
    );
  }

  test('each pane is inside the safe area', () => {
    assertProperty(({ codePane, controlPane }, { window, insets }) => {
      for (const pane of [codePane, controlPane].filter(Boolean)) {
        expect(pane.left).toBeGreaterThanOrEqual(insets.left);
        expect(pane.top).toBeGreaterThanOrEqual(insets.top);
        expect(pane.left + pane.width).toBeLessThanOrEqual(window.width - insets.right);
        expect(pane.top + pane.height).toBeLessThanOrEqual(window.height - insets.bottom);
      }
    });
  });

  test('each pane is wholly within one segment', () => {
    assertProperty(({ codePane, controlPane, dialogPane }, { hinge }) => {
      fc.pre(hinge !== null);
      for (const pane of [codePane, controlPane, dialogPane].filter(Boolean)) {
        expect(areDisjoint(pane, { ...hinge, left: hinge.x, top: hinge.y })).toBe(true);
      }
    });
  });

  test('two panes do not overlap', () => {
    assertProperty(({ codePane, controlPane }) => {
      fc.pre(controlPane !== null);
      expect(areDisjoint(codePane, controlPane)).toBe(true);
    });
  });

  test('a code with its own pane is the largest square that fits it', () => {
    assertProperty(({ codePane, controlPane, codeSize }) => {
      fc.pre(controlPane !== null);
      const doesFit = (size) => size <= codePane.width && size <= codePane.height;
      expect(doesFit(codeSize.max)).toBe(true);
      expect(doesFit(codeSize.min + 1)).toBe(false);
    });
  });

  test('a code on a card can grow to the inner width of the card', () => {
    assertProperty(({ codePane, controlPane, codeSize }) => {
      fc.pre(controlPane === null);
      expect(codeSize.max).toBe(codePane.width - 26);
    });
  });
});
