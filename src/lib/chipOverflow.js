/**
 * Counts the leading chips that fit in `lineWidth`. `chipWidths` covers the first chips of
 * `totalCount`, and a line that omits any chip ends in one of `overflowWidth`.
 */
export function countVisibleChips({ chipWidths, totalCount, overflowWidth, gap, lineWidth }) {
  let usedWidth = 0;
  let visibleCount = 0;
  for (const [index, chipWidth] of chipWidths.entries()) {
    usedWidth += chipWidth;
    const reservedWidth = index + 1 < totalCount ? gap + overflowWidth : 0;
    if (usedWidth + reservedWidth <= lineWidth) {
      visibleCount = index + 1;
    }
    usedWidth += gap;
  }
  return visibleCount;
}
