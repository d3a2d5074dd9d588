import { countVisibleChips } from '@/lib/chipOverflow';

const chips = { chipWidths: [50, 50, 20], totalCount: 3, overflowWidth: 40, gap: 10 };

test.each([
  ['every chip when all fit exactly', { lineWidth: 140 }, 3],
  ['room for the overflow chip when one does not fit', { lineWidth: 139 }, 1],
  ['room for the overflow chip when some were not measured', { lineWidth: 160, totalCount: 9 }, 2],
  ['no chip when the first does not fit', { lineWidth: 60 }, 0],
])('keeps %s', (_, overrides, expectedCount) => {
  expect(countVisibleChips({ ...chips, ...overrides })).toBe(expectedCount);
});
