import { usePathname } from 'expo-router';

const SHEET_PATHNAMES = ['/about', '/sync'];

/** Tells phone.css that the top screen is a form sheet. */
export function SheetMarker() {
  return SHEET_PATHNAMES.includes(usePathname()) && <template id="sheet-marker" />;
}
