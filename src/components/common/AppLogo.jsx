import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { DARK_COLORS } from '@/theme/colors';

// The logo keeps the bright accents in both themes.
const { work, personal, both } = DARK_COLORS.accents;
const DETAIL_COLOR = DARK_COLORS.accentForeground;
const BACK_CARD = { y: 12, width: 30, height: 42, rx: 8 };
const FRONT_CARD = { x: 15, y: 7, width: 34, height: 50, rx: 9, strokeWidth: 2.5 };
const DETAIL_STROKE = { fill: 'none', stroke: DETAIL_COLOR, strokeWidth: 3 };

export function AppLogo({ size }) {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect {...BACK_CARD} x={12} fill={personal.color} transform="rotate(-17 27 50)" />
        <Rect {...BACK_CARD} x={22} fill={both.color} transform="rotate(17 37 50)" />
        <Rect {...FRONT_CARD} fill={work.color} stroke={colors.background} />
        <Rect {...DETAIL_STROKE} x={23.5} y={16.5} width={17} height={17} rx={4.5} />
        <Rect x={28.5} y={21.5} width={7} height={7} rx={1.5} fill={DETAIL_COLOR} />
        <Path {...DETAIL_STROKE} d="M23.5 41h17M23.5 47h10" strokeLinecap="round" />
      </Svg>
    </View>
  );
}
