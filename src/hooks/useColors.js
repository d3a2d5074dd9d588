import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
