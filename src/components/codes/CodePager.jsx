import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { PAGE_NAMES } from '@/constants/profiles';
import { useServices } from '@/providers/ServicesContext';

/**
 * The native pager, controlled by `currentPageName`. Give it a new key when its pane changes size,
 * because rotation leaves a mounted pager between two pages.
 */
export function CodePager({ currentPageName, onSelectPage, renderPage }) {
  const { Pager } = useServices();
  const pagerRef = useRef(null);
  const currentIndex = PAGE_NAMES.indexOf(currentPageName);
  const [initialIndex] = useState(currentIndex);
  const shownIndexRef = useRef(currentIndex);
  // Offscreen pages skip the first render, so the visible code does not wait for them.
  const isFirstRender = useDeferredValue(false, true);

  // Without animation, so that a waiting camera never sees the pages in between.
  useLayoutEffect(() => {
    if (shownIndexRef.current !== currentIndex) {
      shownIndexRef.current = currentIndex;
      pagerRef.current.setPageWithoutAnimation(currentIndex);
    }
  }, [currentIndex]);

  function handlePageSelected({ nativeEvent }) {
    shownIndexRef.current = nativeEvent.position;
    onSelectPage(PAGE_NAMES[nativeEvent.position]);
  }

  return (
    <Pager
      ref={pagerRef}
      testID="code-pager"
      initialPage={initialIndex}
      onPageSelected={handlePageSelected}
      style={styles.pager}
    >
      {PAGE_NAMES.map((pageName) => {
        const isCurrent = pageName === currentPageName;
        return (
          <View key={pageName} aria-hidden={!isCurrent} style={styles.page}>
            {(isCurrent || !isFirstRender) && renderPage(pageName, isCurrent)}
          </View>
        );
      })}
    </Pager>
  );
}

const styles = StyleSheet.create({
  // The pager extends into the gutters, so that pages slide to the edge with a gap between them.
  pager: { flex: 1, marginHorizontal: -GUTTER },
  page: { width: '100%', height: '100%', paddingHorizontal: GUTTER },
});
