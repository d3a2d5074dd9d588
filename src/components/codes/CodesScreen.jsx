import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardPage } from '@/components/codes/CardPage';
import { CodeCard } from '@/components/codes/CodeCard';
import { CodePager } from '@/components/codes/CodePager';
import { ControlColumn } from '@/components/codes/ControlColumn';
import { FlowFeedback } from '@/components/codes/FlowFeedback';
import { PanePage } from '@/components/codes/PanePage';
import { ToastHost } from '@/components/codes/ToastHost';
import { ScreenBackground } from '@/components/common/ScreenBackground';
import { PAGE_NAMES } from '@/constants/profiles';
import { useCurrentPage } from '@/features/contact/hooks/useCurrentPage';
import { usePageCodes } from '@/features/contact/hooks/usePageCodes';
import { useBrightnessOverride } from '@/hooks/useBrightnessOverride';
import { useCodeLayout } from '@/hooks/useCodeLayout';
import { useServices } from '@/providers/ServicesContext';

export function CodesScreen() {
  const { t } = useTranslation();
  const { haptics, screenReader } = useServices();
  const isFocused = useIsFocused();
  const { codePane, controlPane, codeSize, isCompact } = useCodeLayout();
  const pageCodes = usePageCodes();
  const [currentPageName, setCurrentPageName] = useCurrentPage(pageCodes);
  const [pagerMinHeight, setPagerMinHeight] = useState(0);
  const currentCode = pageCodes[currentPageName];
  useBrightnessOverride(isFocused && currentCode.valid);

  function selectPage(pageName) {
    if (pageName === currentPageName) {
      return;
    }
    setCurrentPageName(pageName);
    haptics.playSelection();
    screenReader.announceText(
      t('codes.pageAnnouncement', {
        page: t(`pages.${pageName}`),
        position: PAGE_NAMES.indexOf(pageName) + 1,
        total: PAGE_NAMES.length,
      }),
    );
  }

  function renderPage(pageName, isCurrent) {
    const pageProps = { pageName, code: pageCodes[pageName], codeSize, isCurrent };
    return controlPane ? (
      <PanePage {...pageProps} />
    ) : (
      <CardPage {...pageProps} onMinHeight={setPagerMinHeight} />
    );
  }

  const pager = (
    <CodePager
      key={`${codePane.width}x${codePane.height}`}
      currentPageName={currentPageName}
      onSelectPage={selectPage}
      renderPage={renderPage}
    />
  );

  return (
    <ScreenBackground accentName={currentPageName}>
      {controlPane && (
        <View testID="code-pane" style={[styles.codePane, codePane]}>
          {pager}
        </View>
      )}
      <ControlColumn
        pane={controlPane ?? codePane}
        isCompact={isCompact}
        currentPageName={currentPageName}
        hasCode={currentCode.valid}
        onSelectPage={selectPage}
      >
        {controlPane ? (
          <View style={styles.details}>
            <CodeCard pageName={currentPageName} code={currentCode} />
          </View>
        ) : (
          <View style={[styles.pagerArea, { height: pagerMinHeight }]}>{pager}</View>
        )}
      </ControlColumn>
      <ToastHost pane={controlPane ?? codePane} />
      {/* A slow refresh reports once the editor or sheet above this screen has closed. */}
      {isFocused && <FlowFeedback />}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  codePane: { position: 'absolute' },
  details: { flexGrow: 1, justifyContent: 'center' },
  pagerArea: { flexGrow: 1 },
});
