import { router, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

import { PAGE_NAMES, PROFILE_KINDS } from '@/constants/profiles';
import { useServices } from '@/providers/ServicesContext';

/** Returns the current page's name and its setter. A `?page=` link or a shortcut selects it. */
export function useCurrentPage(pageCodes) {
  const { appShortcuts } = useServices();
  const navigation = useNavigation();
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

  // A link that arrives over a sheet pushes a second pager. The reset leaves only this one.
  useEffect(() => {
    const stackState = navigation.getState();
    const routeIndex = stackState.routes.findIndex(({ key }) => key === route.key);
    if (routeIndex > 0) {
      navigation.reset({ ...stackState, index: 0, routes: [stackState.routes[routeIndex]] });
    }
  }, [navigation, route.key]);

  useEffect(
    () =>
      appShortcuts.onShortcut((page) => router.dismissTo({ pathname: '/codes', params: { page } })),
    [appShortcuts],
  );

  return [pageName, setPageName];
}
