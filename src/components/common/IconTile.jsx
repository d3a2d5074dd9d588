import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { useAccent } from '@/hooks/useAccent';

/** An icon on a tile that is tinted with `accentName`, or neutral without one. */
export function IconTile({ icon, accentName, size = 36 }) {
  const { color, fill, border } = useAccent(accentName);
  const shape = { width: size, height: size, borderRadius: size * 0.31 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: fill, borderColor: border }]}>
      <AppIcon name={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
