import { StyleSheet, View } from 'react-native';

import { AccentGlow } from '@/components/common/AccentGlow';
import { useColors } from '@/hooks/useColors';

export function ScreenBackground({ accentName, children }) {
  const colors = useColors();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {colors.screenGlowOpacity > 0 && (
        <AccentGlow
          accentName={accentName}
          opacity={colors.screenGlowOpacity}
          centerX={50}
          centerY={38}
          radius={66}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
