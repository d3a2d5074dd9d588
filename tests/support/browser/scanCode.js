import { readQrCodes } from '../readQrCodes';
import { waitForStableLayout } from './preview';

/** Locates the current page's code. The name excludes the unnamed SVG inside it. */
export function locateCode(page) {
  return page.getByRole('img', { name: /./ });
}

/** Scrolls to the current page's code and decodes a screenshot of the whole window. */
export async function scanCode(page) {
  await locateCode(page).scrollIntoViewIfNeeded();
  await waitForStableLayout(page);
  const [result] = await readQrCodes(await page.screenshot());
  return result;
}
