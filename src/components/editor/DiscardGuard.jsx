import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/common/ConfirmationDialog';

// The navigation actions of the Android back button and of the iOS swipe down.
const GESTURE_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before a system gesture closes an editor that `hasChanges`. Cancel never asks. */
export function DiscardGuard({ hasChanges, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (GESTURE_ACTION_TYPES.includes(action.type)) {
      setIsAsking(true);
    } else {
      navigation.dispatch(action);
    }
  });

  if (!isAsking) {
    return null;
  }
  return (
    <ConfirmationDialog
      icon="x-circle"
      accentName="danger"
      title={t('prompts.discardChanges.title')}
      message={t('prompts.discardChanges.message')}
      confirmLabel={t('prompts.discardChanges.confirm')}
      cancelLabel={t('prompts.discardChanges.cancel')}
      onConfirm={onDiscard}
      onCancel={() => setIsAsking(false)}
    />
  );
}
