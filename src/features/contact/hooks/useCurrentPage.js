import { router, useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

import { PAGE_NAMES, PROFILE_KINDS } from '@/constants/profiles';
import { useServices } from '@/providers/ServicesContext';

/** Returns the current page's name and its setter. A `?page=` link or an app shortcut selects it. */
export function useCurrentPage(pageCodes) {
  const { appShortcuts } = useServices();
  const navigation = useNavigation();
  const { key: routeKey, name: routeName } = useRoute();
  const { page: linkedPageName } = useLocalSearchParams();

  const [pageName, setPageName] = useState(
    () =>
      appShortcuts.getLaunchPageName() ??
      PROFILE_KINDS.find((kind) => pageCodes[kind].valid) ??
      PAGE_NAMES[0],
  );

  // Applied during render, so that no frame shows another profile's code.
  if (PAGE_NAMES.includes(linkedPageName) && linkedPageName !== pageName) {
    setPageName(linkedPageName);
  }

  // A link that arrives over a sheet pushes a second pager. The reset leaves only this one, and
  // drops `page` so that the same link works again.
  useEffect(() => {
    if (linkedPageName !== undefined) {
      navigation.reset({ index: 0, routes: [{ key: routeKey, name: routeName }] });
    }
  }, [linkedPageName, navigation, routeKey, routeName]);

  useEffect(
    () =>
      appShortcuts.onShortcut((page) => router.dismissTo({ pathname: '/codes', params: { page } })),
    [appShortcuts],
  );

  return [pageName, setPageName];
}
