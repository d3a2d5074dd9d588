import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesContext';
import { useContactStore } from '@/providers/StoresContext';

/** Keeps one home-screen shortcut for each profile that has a code. */
export function useAppShortcuts() {
  const { t } = useTranslation();
  const { appShortcuts } = useServices();
  const isReady = useContactStore((state) => state.loadStatus === 'ready');
  const codes = useContactStore((state) => state.codes);

  useEffect(() => {
    if (isReady) {
      appShortcuts.setShortcuts(
        Object.values(codes)
          .filter((code) => code.valid)
          .map(({ profileKind }) => ({ pageName: profileKind, title: t(`pages.${profileKind}`) })),
      );
    }
  }, [appShortcuts, codes, isReady, t]);
}
