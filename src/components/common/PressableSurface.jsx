import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useIsMotionReduced } from '@/providers/MotionProvider';

/** The base of every button: a full-size touch target that shows when it is pressed. */
export function PressableSurface({ style, ...pressableProps }) {
  const isMotionReduced = useIsMotionReduced();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: 0.98 }] },
});
