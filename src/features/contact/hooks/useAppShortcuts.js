import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listValidCodes } from '@/lib/code';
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
        listValidCodes(codes).map(({ profileKind }) => ({
          pageName: profileKind,
          title: t(`pages.${profileKind}`),
        })),
      );
    }
  }, [appShortcuts, codes, isReady, t]);
}
