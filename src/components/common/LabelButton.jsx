import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { BusyIcon } from '@/components/common/BusyIcon';
import { PressableSurface } from '@/components/common/PressableSurface';
import { GUTTER, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

function getVariantColors(variant, accentName, colors) {
  switch (variant) {
    case 'filled':
      return { backgroundColor: colors.accents[accentName].color, color: colors.accentForeground };
    case 'raised':
      return { backgroundColor: colors.surfaceRaised, color: colors.foreground };
    case 'outlined':
      return {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        color: colors.foreground,
      };
    default:
      return { color: colors.mutedForeground };
  }
}

/** `variant` is 'filled', 'raised' (on a surface), 'outlined' (on the background) or 'plain'. */
export function LabelButton({
  label,
  onPress,
  variant = 'filled',
  accentName = 'brand',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}) {
  const { color, ...surfaceColors } = getVariantColors(variant, accentName, useColors());
  const showsIcons = !useIsLargeText();

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, surfaceColors, isDisabled && styles.disabled, style]}
    >
      <BusyIcon name={showsIcons && icon} color={color} isBusy={isBusy} />
      <AppText variant={variant === 'plain' ? 'bodyStrong' : 'button'} isCentered style={{ color }}>
        {label}
      </AppText>
      {showsIcons && trailingIcon && !isBusy && <AppIcon name={trailingIcon} color={color} />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: 8,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.38 },
});
