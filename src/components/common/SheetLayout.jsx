import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { PressableSurface } from '@/components/common/PressableSurface';
import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useAccent } from '@/hooks/useAccent';

/**
 * The content of a native form sheet. The ScrollView is the root, because the sheet sizes its
 * first scroll view to itself and shares its drag gesture with it.
 */
export function SheetLayout({ title, children }) {
  const { t } = useTranslation();
  const { color } = useAccent('brand');
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);

  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={[styles.content, { paddingBottom }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <PressableSurface onPress={() => router.dismissTo('/codes')}>
          <AppText variant="button" style={{ color }}>
            {t('common.done')}
          </AppText>
        </PressableSurface>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: 4,
  },
});
