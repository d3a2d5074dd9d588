import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PressableSurface } from '@/components/common/PressableSurface';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAccent } from '@/hooks/useAccent';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function EditButton({ kind }) {
  const { t } = useTranslation();
  const { color, fill, border } = useAccent(kind);
  const showsLabel = !useIsLargeText();

  return (
    <PressableSurface
      aria-label={t('codes.edit')}
      onPress={() => router.navigate(`/profile/${kind}`)}
      style={[
        styles.button,
        showsLabel && styles.labelled,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <AppIcon name="sliders" size={16} color={color} />
      {showsLabel && (
        <AppText variant="captionStrong" style={{ color }}>
          {t('codes.edit')}
        </AppText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: 16 },
});
