import { SHARE_PAGE } from '@/constants/profiles';
import { useContactStore, useShareCode } from '@/providers/StoresContext';

/** Returns the code of each of the four pages, by page name. */
export function usePageCodes() {
  const codes = useContactStore((state) => state.codes);
  return { ...codes, [SHARE_PAGE]: useShareCode() };
}
