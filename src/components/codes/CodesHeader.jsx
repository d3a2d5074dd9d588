import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContactToolbar } from '@/components/codes/ContactToolbar';
import { ToolbarButton } from '@/components/codes/ToolbarButton';
import { AppLogo } from '@/components/common/AppLogo';
import { AppText } from '@/components/common/AppText';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

// The width of the app's name at font scale 1.
const APP_NAME_WIDTH = 82;

export function CodesHeader({ isCompact }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [nameAreaWidth, handleNameAreaLayout] = useMeasuredSize('width');
  const showsAppName = !isCompact || nameAreaWidth >= APP_NAME_WIDTH * fontScale;

  return (
    <>
      <View style={styles.titleRow}>
        <AppLogo size={36} />
        <View onLayout={handleNameAreaLayout} style={styles.nameArea}>
          {showsAppName && <AppText variant="heading">{t('common.appName')}</AppText>}
        </View>
        {isCompact && <ContactToolbar showsLabels={false} />}
        <ToolbarButton
          icon="info"
          label={t('toolbar.about')}
          onPress={() => router.navigate('/about')}
        />
      </View>
      {!isCompact && (
        <View style={styles.toolbarRow}>
          <ContactToolbar showsLabels />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameArea: { flex: 1 },
  toolbarRow: { flexDirection: 'row', gap: 8 },
});
