import { openPage } from '@/features/contact/openPage';

const CODES_LINK = /^sidecard:\/+codes\/?(\?|$)/;

/**
 * Returns to the open pager for a link that arrives while the app runs. The router would push a
 * second pager above an open editor or sheet, and iOS would present that one as a modal.
 */
export function redirectSystemPath({ path, initial }) {
  if (initial || !CODES_LINK.test(path)) {
    return path;
  }
  openPage(new URL(path).searchParams.get('page'));
  return null;
}
