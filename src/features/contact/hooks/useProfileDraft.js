import { useCallback, useState } from 'react';

import { describeCode } from '@/lib/code';
import { toggleField } from '@/lib/profile';
import { useServices } from '@/providers/ServicesContext';
import { useContactStore } from '@/providers/StoresContext';

/** Holds the editor's unsaved selection for the profile `kind`, and the code that it would give. */
export function useProfileDraft(kind) {
  const { haptics } = useServices();
  const snapshot = useContactStore((state) => state.snapshot);
  const savedProfile = useContactStore((state) => state.profiles[kind]);
  const savedCode = useContactStore((state) => state.codes[kind]);
  const saveProfile = useContactStore((state) => state.saveProfile);
  const [draft, setDraft] = useState(savedProfile);
  const [saveStatus, setSaveStatus] = useState('idle');
  const code = describeCode(snapshot, draft);

  const toggleDraftField = useCallback(
    (field) => {
      // The editor closes after the write, so a later toggle would look saved without being so.
      if (saveStatus !== 'saving') {
        haptics.playSelection();
        setDraft((profile) => toggleField(profile, field));
      }
    },
    [haptics, saveStatus],
  );

  /** Resolves to whether the draft was written. */
  async function saveDraft() {
    setSaveStatus('saving');
    try {
      await saveProfile(draft, snapshot.id);
    } catch {
      setSaveStatus('failed');
      return false;
    }
    haptics.playSuccess();
    return true;
  }

  const hasChanges = code.payload !== savedCode.payload;
  return { snapshot, code, hasChanges, saveStatus, toggleDraftField, saveDraft };
}
