import { readQrCodes } from '../readQrCodes';
import { waitForStableLayout } from './preview';

/** Scrolls to the current page's code and decodes a screenshot of the whole window. */
export async function scanCode(page) {
  await page.getByRole('img').scrollIntoViewIfNeeded();
  await waitForStableLayout(page);
  const [result] = await readQrCodes(await page.screenshot());
  return result;
}
