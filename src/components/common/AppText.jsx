import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { DYNAMIC_TYPE_RAMPS, TEXT_STYLES } from '@/theme/typography';

export function AppText({ variant = 'body', isMuted, isCentered, style, ...textProps }) {
  const colors = useColors();

  return (
    <Text
      dynamicTypeRamp={DYNAMIC_TYPE_RAMPS[variant]}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: isMuted ? colors.mutedForeground : colors.foreground },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
