import { router } from 'expo-router';

/** Closes whatever covers the pager, and shows `pageName`. */
export function openPage(pageName) {
  router.dismissTo({ pathname: '/codes', params: { page: pageName } });
}
