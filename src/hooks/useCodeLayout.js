import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { computeCodeLayout } from '@/lib/codeLayout';
import { useHinge } from '@/providers/HingeProvider';

export function useCodeLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hinge = useHinge();
  return computeCodeLayout({ window, insets, hinge });
}
