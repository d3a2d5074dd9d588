import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useColors } from '@/hooks/useColors';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { countVisibleChips } from '@/lib/chipOverflow';

const MAX_CHIP_COUNT = 8;
const CHIP_GAP = 6;
const CHIP_PADDING = 10;
// The width of "+300" at font scale 1.
const OVERFLOW_TEXT_WIDTH = 32;

function FieldChip({ label, onLayout }) {
  const colors = useColors();

  return (
    <View onLayout={onLayout} style={[styles.chip, { backgroundColor: colors.surfaceRaised }]}>
      <AppText variant="label" isMuted numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays every chip out invisibly once to measure it, then keeps the ones that fit. */
function ChipLine({ labels, fontScale }) {
  const [lineWidth, handleLineLayout] = useMeasuredSize('width');
  const [widthsByIndex, setWidthsByIndex] = useState({});

  const chipWidths = labels.slice(0, MAX_CHIP_COUNT).map((_, index) => widthsByIndex[index]);
  const isMeasured = lineWidth > 0 && chipWidths.every((width) => width > 0);
  const overflowWidth = OVERFLOW_TEXT_WIDTH * fontScale + 2 * CHIP_PADDING;
  const visibleCount = isMeasured
    ? countVisibleChips({
        chipWidths,
        totalCount: labels.length,
        overflowWidth,
        gap: CHIP_GAP,
        lineWidth,
      })
    : chipWidths.length;

  function recordChipWidth(index, width) {
    setWidthsByIndex((widths) => ({ ...widths, [index]: width }));
  }

  return (
    <View onLayout={handleLineLayout} style={[styles.line, !isMeasured && styles.invisible]}>
      {labels.slice(0, visibleCount).map((label, index) => (
        <FieldChip
          key={index}
          label={label}
          onLayout={(event) => recordChipWidth(index, event.nativeEvent.layout.width)}
        />
      ))}
      {visibleCount < labels.length && <FieldChip label={`+${labels.length - visibleCount}`} />}
    </View>
  );
}

/** One line of chips that ends in "+3" when some `labels` do not fit. */
export function FieldChips({ labels }) {
  const { fontScale } = useWindowDimensions();

  // The key discards measurements of other labels or another text size.
  return <ChipLine key={[fontScale, ...labels].join()} labels={labels} fontScale={fontScale} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: CHIP_GAP, overflow: 'hidden' },
  invisible: { opacity: 0 },
  chip: { paddingHorizontal: CHIP_PADDING, paddingVertical: 5, borderRadius: 20 },
});
