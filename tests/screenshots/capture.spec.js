import { openPreview, pressButton, test, waitForStableLayout } from '../support/browser/preview';
import { SCENARIOS } from './scenarios';

for (const colorScheme of ['dark', 'light']) {
  for (const [name, { runSteps, buttons = [], ...options }] of Object.entries(SCENARIOS)) {
    test(`captures ${name} in ${colorScheme} without a warning`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openPreview(page, options);
      await runSteps?.(page);
      for (const buttonName of buttons) {
        await pressButton(page, buttonName);
      }
      await waitForStableLayout(page);

      await page.screenshot({
        path: `screenshots/${colorScheme}/${name}.png`,
        style: '.dev-tab { display: none }',
      });
    });
  }
}
