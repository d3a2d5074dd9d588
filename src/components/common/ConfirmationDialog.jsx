import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { DialogLayer } from '@/components/common/DialogLayer';
import { EnteringView } from '@/components/common/EnteringView';
import { LabelButton } from '@/components/common/LabelButton';
import { MessageBlock } from '@/components/common/MessageBlock';
import { MAX_CONTENT_WIDTH, RADII } from '@/constants/layout';
import { useCodeLayout } from '@/hooks/useCodeLayout';
import { useColors } from '@/hooks/useColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** A question with two answers, shown while mounted. `content` holds MessageBlock's props. */
export function ConfirmationDialog({ confirmLabel, cancelLabel, onConfirm, onCancel, ...content }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { dialogPane } = useCodeLayout();

  return (
    <DialogLayer onRequestClose={onCancel}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.pane, dialogPane]}>
          <EnteringView
            role="alertdialog"
            aria-label={content.title}
            aria-modal
            onAccessibilityEscape={onCancel}
            style={[
              styles.dialog,
              isLargeText && styles.wideDialog,
              { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <MessageBlock {...content} />
              <View style={styles.buttons}>
                <LabelButton
                  variant="raised"
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                  style={styles.button}
                />
                <LabelButton
                  accentName={content.accentName}
                  label={confirmLabel}
                  onPress={onConfirm}
                  style={styles.button}
                />
              </View>
            </ScrollView>
          </EnteringView>
        </View>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  pane: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  wideDialog: { maxWidth: MAX_CONTENT_WIDTH },
  content: { gap: 20, padding: 22, paddingTop: 26 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
