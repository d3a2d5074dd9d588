import { Pressable, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { GAP, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/**
 * One row of a rounded group. Rows draw the group's outline themselves, from `isFirst` and
 * `isLast`, so that a virtualized list can render them one at a time.
 */
export function GroupedRow({ icon, accentName, isFirst, isLast, onPress, children, ...rowProps }) {
  const colors = useColors();
  const iconTile = !useIsLargeText() && <IconTile icon={icon} accentName={accentName} />;

  function getRowStyle({ pressed }) {
    const backgroundColor = pressed ? colors.surfaceRaised : colors.surface;
    return [
      styles.row,
      isFirst && styles.first,
      isLast && styles.last,
      { backgroundColor, borderColor: colors.border },
    ];
  }

  if (onPress) {
    return (
      <Pressable role="button" onPress={onPress} style={getRowStyle} {...rowProps}>
        {iconTile}
        {children}
      </Pressable>
    );
  }
  return (
    <View accessible style={getRowStyle({ pressed: false })} {...rowProps}>
      {iconTile}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
});
