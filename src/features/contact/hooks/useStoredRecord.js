import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasContact } from '@/features/contact/hooks/useHasContact';
import { useContactStore } from '@/providers/StoresContext';

/** Loads the stored record at launch, and keeps `settings.locale` on the resolved locale. */
export function useStoredRecord() {
  const { language } = useTranslation().i18n;
  const loadRecord = useContactStore((state) => state.loadRecord);
  const saveLocale = useContactStore((state) => state.saveLocale);
  const hasContact = useHasContact();

  useEffect(() => {
    loadRecord();
  }, [loadRecord]);

  useEffect(() => {
    if (hasContact) {
      // No screen reads the stored locale, and the next launch repeats a failed write.
      saveLocale(language).catch(() => {});
    }
  }, [hasContact, language, saveLocale]);
}
