import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/**
 * Controls how the editor closes. `closeEditor` closes it at once. A back button, swipe, link or
 * shortcut is ignored while `isSaving`, and needs a confirmation while it `hasChanges`.
 */
export function useEditorExit({ hasChanges, isSaving }) {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges || isSaving, ({ data: { action } }) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else if (!isSaving) {
      setBlockedAction(action);
    }
  });

  function closeEditor() {
    isClosingRef.current = true;
    router.dismissTo('/codes');
  }

  return {
    closeEditor,
    needsConfirmation: blockedAction !== null,
    confirmExit: () => navigation.dispatch(blockedAction),
    cancelExit: () => setBlockedAction(null),
  };
}
