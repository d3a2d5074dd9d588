import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

export function MotionProvider({ children }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced() {
  return use(ReduceMotionContext);
}
