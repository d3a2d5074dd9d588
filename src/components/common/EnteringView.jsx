import Animated from 'react-native-reanimated';

import { useIsMotionReduced } from '@/providers/MotionProvider';

const STAGGER_MS = 40;
const ENTER_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 10 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 350,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
};

/** Fades its content in on mount, after `staggerIndex` siblings. Never wrap a code in it. */
export function EnteringView({ staggerIndex = 0, style, ...viewProps }) {
  const isMotionReduced = useIsMotionReduced();
  const animation = { ...ENTER_ANIMATION, animationDelay: staggerIndex * STAGGER_MS };

  return <Animated.View style={[style, !isMotionReduced && animation]} {...viewProps} />;
}
