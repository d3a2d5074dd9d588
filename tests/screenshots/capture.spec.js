import { openScenario, test, waitForStableLayout } from '../support/browser/preview';
import { LAYOUT_SCENARIOS, STATE_SCENARIOS } from '../support/browser/scenarios';

const SCENARIOS = { ...STATE_SCENARIOS, ...LAYOUT_SCENARIOS };

for (const colorScheme of ['dark', 'light']) {
  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    test(`captures ${name} in ${colorScheme} without a warning`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openScenario(page, scenario);
      await waitForStableLayout(page);

      await page.screenshot({
        path: `screenshots/${colorScheme}/${name}.png`,
        style: '.dev-tab { display: none }',
      });
    });
  }
}
