import { useColors } from '@/hooks/useColors';

/** Returns the `{ color, fill, border }` of `accentName`, or neutral ones when it is absent. */
export function useAccent(accentName) {
  const colors = useColors();
  return accentName
    ? colors.accents[accentName]
    : { color: colors.mutedForeground, fill: colors.surfaceRaised, border: colors.border };
}
