import { useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

import { PAGE_NAMES, PROFILE_KINDS } from '@/constants/profiles';
import { openPage } from '@/features/contact/openPage';
import { useServices } from '@/providers/ServicesContext';

/** Returns the current page's name and its setter. A `?page=` link or a shortcut selects it. */
export function useCurrentPage(pageCodes) {
  const { appShortcuts } = useServices();
  const route = useRoute();
  const [appliedParams, setAppliedParams] = useState(undefined);
  const [pageName, setPageName] = useState(
    () =>
      appShortcuts.getLaunchPageName() ??
      PROFILE_KINDS.find((kind) => pageCodes[kind].valid) ??
      PAGE_NAMES[0],
  );

  // Each link brings a new params object, a repeated link too. It is applied during render, so
  // that no frame shows another profile's code.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (PAGE_NAMES.includes(route.params?.page)) {
      setPageName(route.params.page);
    }
  }

  useEffect(() => appShortcuts.onShortcut(openPage), [appShortcuts]);

  return [pageName, setPageName];
}
