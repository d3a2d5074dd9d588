import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LabelButton } from '@/components/common/LabelButton';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { StatusPill } from '@/components/common/StatusPill';
import { GAP } from '@/constants/layout';
import { useSyncStore } from '@/providers/StoresContext';

const STATUS_PILLS = {
  easy: { icon: 'check', accentName: 'success', labelKey: 'editor.easyToScan' },
  dense: { icon: 'alert-triangle', accentName: 'warning', labelKey: 'editor.dense' },
  nameNotSelected: { icon: 'user', labelKey: 'editor.nameNeeded' },
  nameMissing: { icon: 'user', labelKey: 'editor.nameNeeded' },
};

/** The live field count and scan hint of the draft's `code`, above Cancel and Save. */
export function EditorFooter({ code, saveStatus, onCancel, onSave, style }) {
  const { t } = useTranslation();
  const isWatchPaired = useSyncStore((state) => state.link.paired);
  const pill = STATUS_PILLS[code.status];
  const isTooLarge = code.status === 'tooLarge';

  return (
    <View style={[styles.footer, style]}>
      <View style={styles.summary}>
        <AppText variant="heading">
          {t('editor.selectedCount', { count: code.fields.length })}
        </AppText>
        {pill && (
          <StatusPill icon={pill.icon} accentName={pill.accentName} label={t(pill.labelKey)} />
        )}
      </View>
      {code.status === 'dense' && (
        <AppText variant="caption" isMuted>
          {t(isWatchPaired ? 'editor.denseHintWithWatch' : 'editor.denseHint')}
        </AppText>
      )}
      {isTooLarge && (
        <NoticeBanner icon="alert-circle" accentName="danger" message={t('codes.tooLarge')} />
      )}
      {saveStatus === 'failed' && (
        <NoticeBanner icon="alert-circle" accentName="danger" message={t('editor.saveFailed')} />
      )}
      <View style={styles.buttons}>
        <LabelButton
          variant="raised"
          label={t('common.cancel')}
          isDisabled={saveStatus === 'saving'}
          onPress={onCancel}
          style={styles.cancelButton}
        />
        <LabelButton
          accentName={code.profileKind}
          label={t('editor.save')}
          isBusy={saveStatus === 'saving'}
          isDisabled={isTooLarge}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: GAP },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  cancelButton: { flexGrow: 1, minWidth: '30%' },
  saveButton: { flexGrow: 2, minWidth: '45%' },
});
