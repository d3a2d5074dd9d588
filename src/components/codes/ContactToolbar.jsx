import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/codes/ToolbarButton';
import { selectIsPending } from '@/features/sync/sync.selectors';
import { useContactFlowStore, useSyncStore } from '@/providers/StoresContext';

export function ContactToolbar({ showsLabels }) {
  const { t } = useTranslation();
  const activeFlow = useContactFlowStore((state) => (state.prompt ? null : state.activeFlow));
  const changeContact = useContactFlowStore((state) => state.changeContact);
  const refreshContact = useContactFlowStore((state) => state.refreshContact);
  const isWatchPaired = useSyncStore((state) => state.link.paired);
  const isPending = useSyncStore(selectIsPending);
  const syncNow = useSyncStore((state) => state.syncNow);

  function syncAndOpenSheet() {
    syncNow();
    router.navigate('/sync');
  }

  return (
    <>
      <ToolbarButton
        icon="users"
        label={t('toolbar.changeContact')}
        showsLabel={showsLabels}
        isBusy={activeFlow === 'changeContact'}
        onPress={changeContact}
      />
      <ToolbarButton
        icon="refresh-cw"
        label={t('toolbar.refreshContact')}
        showsLabel={showsLabels}
        isBusy={activeFlow === 'refreshContact'}
        onPress={refreshContact}
      />
      {isWatchPaired && (
        <ToolbarButton
          icon="watch"
          label={t('toolbar.syncToWatch')}
          showsLabel={showsLabels}
          badgeLabel={isPending ? t('sync.status.waiting.title') : undefined}
          onPress={syncAndOpenSheet}
        />
      )}
    </>
  );
}
