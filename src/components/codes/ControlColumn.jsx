import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CodesHeader } from '@/components/codes/CodesHeader';
import { PageIndicator } from '@/components/codes/PageIndicator';
import { AppText } from '@/components/common/AppText';
import { GAP, GUTTER } from '@/constants/layout';
import { SHARE_PAGE } from '@/constants/profiles';

function getInstructionKey(pageName, hasCode) {
  if (!hasCode) {
    return 'codes.swipeInstruction';
  }
  return pageName === SHARE_PAGE ? 'share.instruction' : 'codes.scanInstruction';
}

/**
 * Fills `pane` with the header, `children`, the instruction and the page indicator. They are
 * siblings in one scrolling column, so no text size can make them overlap.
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

  return (
    <View testID="control-pane" style={[styles.pane, pane]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.column}
      >
        <CodesHeader isCompact={isCompact} />
        {children}
        <AppText testID="instruction" variant="caption" isMuted isCentered>
          {t(getInstructionKey(currentPageName, hasCode))}
        </AppText>
        <PageIndicator
          currentPageName={currentPageName}
          onSelectPage={onSelectPage}
          showsLabels={!isCompact}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute' },
  // The scroll view clips its content, so it covers the gutters that the pager extends into.
  scrollView: { marginHorizontal: -GUTTER },
  column: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER },
});
