import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditButton } from '@/components/codes/EditButton';
import { ProfileSummary } from '@/components/codes/ProfileSummary';
import { ShareActions } from '@/components/codes/ShareActions';
import { AccentGlow } from '@/components/common/AccentGlow';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { StatusPill } from '@/components/common/StatusPill';
import { CARD_BORDER_WIDTH, CARD_PADDING, GAP, RADII } from '@/constants/layout';
import { SHARE_PAGE } from '@/constants/profiles';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { PAGE_ICONS } from '@/theme/icons';

/**
 * A page's card: its title above `children`, and its details below. `onFrameHeight` receives the
 * height of everything but `children`.
 */
export function CodeCard({ pageName, code, onFrameHeight, style, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [headerHeight, handleHeaderLayout] = useMeasuredSize('height');
  const [footerHeight, handleFooterLayout] = useMeasuredSize('height');
  const accent = colors.accents[pageName];
  const isSharePage = pageName === SHARE_PAGE;

  useEffect(() => {
    onFrameHeight?.(headerHeight + footerHeight + 2 * (CARD_PADDING + CARD_BORDER_WIDTH));
  }, [footerHeight, headerHeight, onFrameHeight]);

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: accent.border }, style]}
    >
      <View style={styles.glowArea}>
        <AccentGlow accentName={pageName} opacity={0.14} centerX={100} centerY={0} radius={90} />
      </View>
      <View style={[styles.stripe, { backgroundColor: accent.color }]} />

      <View onLayout={handleHeaderLayout} style={styles.header}>
        {!isLargeText && <IconTile icon={PAGE_ICONS[pageName]} accentName={pageName} size={40} />}
        <AppText role="heading" variant="title" style={styles.title}>
          {t(`pages.${pageName}`)}
        </AppText>
        {code.valid && !isSharePage && <EditButton kind={pageName} />}
        {!code.valid && !children && <StatusPill label={t('sync.codeStatus.noCode')} />}
      </View>

      {children}

      <View onLayout={handleFooterLayout} style={code.valid && styles.footer}>
        {code.valid && isSharePage && <ShareActions storeUrl={code.payload} />}
        {code.valid && !isSharePage && <ProfileSummary fields={code.fields} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: CARD_BORDER_WIDTH,
  },
  glowArea: { position: 'absolute', top: 0, right: 0, width: '75%', height: 150 },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    minHeight: 44,
    paddingHorizontal: 4,
  },
  title: { flexGrow: 1 },
  footer: { paddingTop: GAP },
});
