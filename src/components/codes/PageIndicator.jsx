import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PressableSurface } from '@/components/common/PressableSurface';
import { RADII } from '@/constants/layout';
import { PAGE_NAMES } from '@/constants/profiles';
import { useColors } from '@/hooks/useColors';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { PAGE_ICONS } from '@/theme/icons';

// iOS has no trait for "tab". VoiceOver reads buttons inside a tab bar as tabs.
const ROLES =
  Platform.OS === 'ios'
    ? { track: 'tabbar', segment: 'button' }
    : { track: 'tablist', segment: 'tab' };

const SEGMENT_PERCENT = 100 / PAGE_NAMES.length;
const SLIDE_TRANSITION = {
  transitionProperty: 'left',
  transitionDuration: 220,
  transitionTimingFunction: 'ease-out',
};

export function PageIndicator({ currentPageName, onSelectPage, showsLabels }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const accent = colors.accents[currentPageName];
  const left = `${PAGE_NAMES.indexOf(currentPageName) * SEGMENT_PERCENT}%`;

  return (
    <View
      testID="page-indicator"
      accessibilityRole={ROLES.track}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.segments}>
        <Animated.View
          testID="page-highlight"
          style={[
            styles.highlight,
            { left, backgroundColor: accent.fill, borderColor: accent.border },
            !isMotionReduced && SLIDE_TRANSITION,
          ]}
        />
        {PAGE_NAMES.map((pageName) => {
          const isSelected = pageName === currentPageName;
          const color = isSelected ? accent.color : colors.mutedForeground;
          return (
            <PressableSurface
              key={pageName}
              role={ROLES.segment}
              aria-label={t(`pages.${pageName}`)}
              aria-selected={isSelected}
              onPress={() => onSelectPage(pageName)}
              style={styles.segment}
            >
              <AppIcon name={PAGE_ICONS[pageName]} size={showsLabels ? 17 : 22} color={color} />
              {showsLabels && (
                <AppText variant="label" style={{ color }}>
                  {t(`pages.${pageName}`)}
                </AppText>
              )}
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, borderRadius: RADII.group, borderWidth: 1 },
  segments: { flexDirection: 'row' },
  segment: { flex: 1, flexDirection: 'column', gap: 3, minHeight: 52 },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${SEGMENT_PERCENT}%`,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
});
