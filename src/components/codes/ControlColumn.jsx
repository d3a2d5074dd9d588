import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CodesHeader } from '@/components/codes/CodesHeader';
import { PageIndicator } from '@/components/codes/PageIndicator';
import { AppText } from '@/components/common/AppText';
import { GAP, GUTTER } from '@/constants/layout';
import { SHARE_PAGE } from '@/constants/profiles';

const COMPACT_GAP = 8;

// Below this pane height at font scale 1, a pinned footer would leave less room than a code needs.
const MIN_PINNED_FOOTER_PANE_HEIGHT = 220;

function getInstructionKey(pageName, hasCode) {
  if (!hasCode) {
    return 'codes.swipeInstruction';
  }
  return pageName === SHARE_PAGE ? 'share.instruction' : 'codes.scanInstruction';
}

/**
 * Fills `pane` with the header, `children`, the instruction and the page indicator. The last two
 * are siblings in normal flow, so no text size can make them overlap.
 */
export function ControlColumn({
  pane,
  isCompact,
  currentPageName,
  hasCode,
  onSelectPage,
  children,
}) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isFooterPinned = pane.height / fontScale >= MIN_PINNED_FOOTER_PANE_HEIGHT;
  const gap = isCompact ? COMPACT_GAP : GAP;

  const footer = (
    <View testID="pager-footer" style={{ gap }}>
      <AppText testID="instruction" variant="caption" isMuted isCentered>
        {t(getInstructionKey(currentPageName, hasCode))}
      </AppText>
      <PageIndicator
        currentPageName={currentPageName}
        onSelectPage={onSelectPage}
        showsLabels={!isCompact}
      />
    </View>
  );

  return (
    <View testID="control-pane" style={[styles.pane, pane, { gap }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.column, { gap }]}
      >
        <CodesHeader isCompact={isCompact} />
        {children}
        {!isFooterPinned && footer}
      </ScrollView>
      {isFooterPinned && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute' },
  // The scroll view clips its content, so it covers the gutters that the pager extends into.
  scrollView: { marginHorizontal: -GUTTER },
  column: { flexGrow: 1, paddingHorizontal: GUTTER },
});
