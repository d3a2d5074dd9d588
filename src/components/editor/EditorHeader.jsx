import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { GAP } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { PAGE_ICONS } from '@/theme/icons';

export function EditorHeader({ kind, isNameMissing }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {!isLargeText && <IconTile icon={PAGE_ICONS[kind]} accentName={kind} size={44} />}
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {t('editor.title', { profile: t(`pages.${kind}`) })}
          </AppText>
          <AppText variant="caption" isMuted>
            {t('editor.subtitle')}
          </AppText>
        </View>
      </View>
      {isNameMissing && (
        <NoticeBanner
          icon="user-x"
          accentName="warning"
          title={t('codes.nameMissing.title')}
          message={t('codes.nameMissing.message')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingHorizontal: 4 },
  texts: { flex: 1 },
});
