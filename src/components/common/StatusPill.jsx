import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { useAccent } from '@/hooks/useAccent';

export function StatusPill({ label, icon, accentName, style }) {
  const { color, fill, border } = useAccent(accentName);

  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }, style]}>
      {icon && <AppIcon name={icon} size={13} color={color} />}
      <AppText variant="label" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
    borderWidth: 1,
  },
});
