import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/codes/ToastHost';
import { AppIcon } from '@/components/common/AppIcon';
import { LabelButton } from '@/components/common/LabelButton';
import { PressableSurface } from '@/components/common/PressableSurface';
import { RADII } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useServices } from '@/providers/ServicesContext';

export function ShareActions({ storeUrl }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { links } = useServices();

  function reportFailure() {
    showToast({
      icon: 'alert-circle',
      accentName: 'danger',
      title: t('share.failed.title'),
      message: t('share.failed.message'),
    });
  }

  return (
    <View style={styles.actions}>
      <LabelButton
        accentName="share"
        icon="share"
        label={t('share.shareApp')}
        onPress={() =>
          links.shareText(t('share.shareText', { url: storeUrl })).catch(reportFailure)
        }
        style={styles.shareButton}
      />
      <PressableSurface
        role="link"
        aria-label={t('share.openStore')}
        onPress={() => links.openUrl(storeUrl).catch(reportFailure)}
        style={[styles.storeButton, { backgroundColor: colors.surfaceRaised }]}
      >
        <AppIcon name="external-link" color={colors.foreground} />
      </PressableSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10, paddingBottom: 2 },
  shareButton: { flex: 1 },
  storeButton: { width: 54, borderRadius: RADII.button },
});
