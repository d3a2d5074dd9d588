import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardDialog } from '@/components/editor/DiscardDialog';
import { EditorFooter } from '@/components/editor/EditorFooter';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { FieldList } from '@/components/editor/FieldList';
import { GUTTER, MAX_CONTENT_WIDTH, RADII } from '@/constants/layout';
import { useEditorExit } from '@/features/contact/hooks/useEditorExit';
import { useProfileDraft } from '@/features/contact/hooks/useProfileDraft';
import { useColors } from '@/hooks/useColors';

// Below this window height at font scale 1, a pinned footer would leave too little of the list.
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 360;

export function EditorScreen({ kind }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { snapshot, code, hasChanges, saveStatus, toggleDraftField, saveDraft } =
    useProfileDraft(kind);
  const { closeEditor, needsConfirmation, confirmExit, cancelExit } = useEditorExit({
    hasChanges,
    isSaving: saveStatus === 'saving',
  });
  const isFooterPinned = height / fontScale >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;

  async function saveAndClose() {
    if (await saveDraft()) {
      closeEditor();
    }
  }

  const footer = (
    <EditorFooter
      code={code}
      saveStatus={saveStatus}
      onCancel={closeEditor}
      onSave={saveAndClose}
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFooterPinned
          ? [styles.pinnedFooter, { paddingBottom: Math.max(insets.bottom, GUTTER) }]
          : { marginTop: GUTTER, marginBottom: insets.bottom },
      ]}
    />
  );

  return (
    <>
      {/* An iOS modal starts below the status bar, so it measures its own insets. */}
      <SafeAreaProvider>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.safeArea}>
          <View style={styles.column}>
            <FieldList
              snapshot={snapshot}
              selectedFields={code.fields}
              accentName={kind}
              onToggle={toggleDraftField}
              header={<EditorHeader kind={kind} isNameMissing={code.status === 'nameMissing'} />}
              footer={isFooterPinned ? null : footer}
            />
            {isFooterPinned && footer}
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
      {needsConfirmation && <DiscardDialog onConfirm={confirmExit} onCancel={cancelExit} />}
    </>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: { padding: GUTTER, paddingTop: 14, borderRadius: RADII.card, borderWidth: 1 },
  pinnedFooter: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
