import { useWindowDimensions } from 'react-native';

import { MAX_REGULAR_FONT_SCALE } from '@/constants/layout';

export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
