import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/common/AppLogo';
import { AppText } from '@/components/common/AppText';
import { EraseDialog } from '@/components/common/EraseDialog';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { SheetLayout } from '@/components/common/SheetLayout';
import { ValueRow } from '@/components/common/ValueRow';
import { useServices } from '@/providers/ServicesContext';

export function AboutSheet() {
  const { t } = useTranslation();
  const { appInfo, links } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <SheetLayout title={t('about.title')}>
      <View style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="heading">{t('common.appName')}</AppText>
        <AppText variant="caption" isMuted>
          {t('about.version', { version: appInfo.version })}
        </AppText>
      </View>
      <NoticeBanner
        isStatic
        icon="shield"
        accentName="success"
        title={t('about.privacy.title')}
        message={t('about.privacy.message')}
      />
      <View>
        <ValueRow
          isFirst
          icon="globe"
          accentName="info"
          label={t('about.language')}
          value={t('common.languageName')}
          accessibilityHint={t('about.languageHint')}
          onPress={links.openSettings}
        />
        <ValueRow
          isLast
          icon="trash-2"
          accentName="danger"
          label={t('about.eraseEverything')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && <EraseDialog onCancel={() => setIsConfirming(false)} />}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2 },
});
