import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelButton } from '@/components/common/LabelButton';
import { MessageBlock } from '@/components/common/MessageBlock';
import { GUTTER, RADII } from '@/constants/layout';
import { SHARE_PAGE } from '@/constants/profiles';
import { useAccent } from '@/hooks/useAccent';
import { useIsLargeText } from '@/hooks/useIsLargeText';

function getExplanation(pageName, status) {
  if (pageName === SHARE_PAGE) {
    return {
      icon: 'clock',
      titleKey: 'share.unavailable.title',
      messageKey: 'share.unavailable.message',
    };
  }
  if (status === 'nameMissing') {
    return {
      icon: 'user-x',
      titleKey: 'codes.nameMissing.title',
      messageKey: 'codes.nameMissing.message',
    };
  }
  if (status === 'tooLarge') {
    return {
      icon: 'alert-circle',
      titleKey: 'codes.tooLarge',
      messageKey: 'codes.tooLargeMessage',
    };
  }
  const messageKey = pageName === 'both' ? 'codes.bothIsSeparate' : 'codes.nothingShared';
  return { icon: 'user-plus', titleKey: 'codes.nameRequired', messageKey };
}

/** Says why a page has no code. `onContentLayout` measures the content without the free space. */
export function EmptyProfileView({ pageName, status, onContentLayout }) {
  const { t } = useTranslation();
  const { border } = useAccent(pageName);
  const isLargeText = useIsLargeText();
  const { icon, titleKey, messageKey } = getExplanation(pageName, status);

  return (
    <View style={styles.area}>
      {!isLargeText && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: border }]} />
      )}
      <View
        onLayout={onContentLayout}
        style={[styles.content, !isLargeText && styles.insetContent]}
      >
        <MessageBlock
          icon={icon}
          accentName={pageName}
          title={t(titleKey)}
          message={t(messageKey)}
        />
        {pageName !== SHARE_PAGE && (
          <LabelButton
            accentName={pageName}
            icon="sliders"
            label={t('codes.edit')}
            onPress={() => router.navigate(`/profile/${pageName}`)}
            style={styles.editButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { borderRadius: RADII.tile, borderStyle: 'dashed', borderWidth: 1 },
  content: { alignItems: 'center', width: '100%', gap: 20, paddingVertical: GUTTER },
  insetContent: { maxWidth: 320, paddingHorizontal: GUTTER },
  editButton: { minWidth: 138 },
});
