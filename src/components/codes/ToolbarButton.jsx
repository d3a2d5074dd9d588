import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BusyIcon } from '@/components/common/BusyIcon';
import { PressableSurface } from '@/components/common/PressableSurface';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

/** An icon button of the toolbar. `badgeLabel` adds a dot, and is read after the name. */
export function ToolbarButton({ label, icon, onPress, showsLabel, isBusy = false, badgeLabel }) {
  const colors = useColors();

  return (
    <PressableSurface
      aria-label={label}
      aria-valuetext={badgeLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        showsLabel && styles.labelled,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <BusyIcon name={icon} color={colors.mutedForeground} isBusy={isBusy} />
      {showsLabel && <AppText variant="label">{label}</AppText>}
      {badgeLabel && (
        <View style={[styles.badge, { backgroundColor: colors.accents.warning.color }]} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  labelled: { flex: 1, gap: 8, minHeight: 48, paddingHorizontal: 10, paddingVertical: 4 },
  badge: { position: 'absolute', top: 5, right: 5, width: 8, height: 8, borderRadius: 4 },
});
