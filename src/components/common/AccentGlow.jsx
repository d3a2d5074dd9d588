import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** Fills its parent with a radial glow. The centre and `radius` are percentages of the parent. */
export function AccentGlow({ accentName, opacity, centerX, centerY, radius }) {
  const gradientId = useId();
  const { color } = useColors().accents[accentName];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={centerX}
            cy={centerY}
            r={radius}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { pointerEvents: 'none' },
});
