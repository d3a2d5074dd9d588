import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/common/AppLogo';
import { EnteringView } from '@/components/common/EnteringView';
import { StatusPill } from '@/components/common/StatusPill';
import { PROFILE_KINDS } from '@/constants/profiles';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { PAGE_ICONS } from '@/theme/icons';

const FULL_SIZE = 276;
const LOGO_ONLY_SIZE = 96;
const RINGS = [
  { diameter: 150, opacity: 0.4 },
  { diameter: 210, opacity: 0.24 },
  { diameter: FULL_SIZE, opacity: 0.12 },
];
const PILL_POSITIONS = {
  work: { top: 44, left: -12 },
  personal: { top: 88, right: -20 },
  both: { top: 224, left: 18 },
};

/** The logo among rings and profile pills, or the logo alone where those do not fit. */
export function WelcomeIllustration() {
  const { t } = useTranslation();
  const colors = useColors();
  const [height, handleLayout] = useMeasuredSize('height');
  const isFullSize = !useIsLargeText() && height >= FULL_SIZE;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      <EnteringView style={[StyleSheet.absoluteFill, styles.centered]}>
        {isFullSize ? (
          <View style={[styles.artwork, styles.centered]}>
            {RINGS.map(({ diameter, opacity }) => (
              <View
                key={diameter}
                style={[
                  styles.ring,
                  { width: diameter, height: diameter, opacity },
                  { borderColor: colors.accents.brand.color },
                ]}
              />
            ))}
            <AppLogo size={120} />
            {PROFILE_KINDS.map((kind) => (
              <View
                key={kind}
                style={[
                  styles.pillBacking,
                  PILL_POSITIONS[kind],
                  { backgroundColor: colors.background },
                ]}
              >
                <StatusPill
                  icon={PAGE_ICONS[kind]}
                  accentName={kind}
                  label={t(`pages.${kind}`)}
                  style={styles.pill}
                />
              </View>
            ))}
          </View>
        ) : (
          <AppLogo size={LOGO_ONLY_SIZE} />
        )}
      </EnteringView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: LOGO_ONLY_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
  artwork: { width: FULL_SIZE, height: FULL_SIZE },
  ring: { position: 'absolute', borderRadius: FULL_SIZE / 2, borderWidth: 1 },
  pillBacking: { position: 'absolute', borderRadius: 20 },
  pill: { paddingHorizontal: 12, paddingVertical: 8 },
});
