import { expect } from '@playwright/test';

import { CATALOGUES } from '@/i18n/catalogues';

import { DEVICES } from '../support/browser/devices';
import { findLayoutFaults } from '../support/browser/findLayoutFaults';
import { openPreview, openScenario, test } from '../support/browser/preview';
import { locateCode, scanCode } from '../support/browser/scanCode';
import { STATE_SCENARIOS } from '../support/browser/scenarios';
import { ALL_FIELD_TYPES } from '../support/builders';

const selections = { work: ALL_FIELD_TYPES };

test('the code is 332 points wide on a 390-point phone', async ({ page }) => {
  await openPreview(page, { selections });

  await expect(locateCode(page)).toHaveCSS('width', '332px');
});

test('the field chips end in the count of those that do not fit', async ({ page }) => {
  await openPreview(page, { selections });

  await expect(page.getByTestId('code-pager')).toContainText('NameCompanyDepartment+7');
});

test('a rotation keeps the current code on screen', async ({ page }) => {
  await openPreview(page, { selections });
  await page.getByRole('tab', { name: 'Share' }).click();

  await page.setViewportSize({ width: 844, height: 390 });

  await page.getByTestId('code-pane').waitFor();
  expect((await scanCode(page)).text).toBe('https://example.test/sidecard');
});

for (const [stateName, scenario] of Object.entries(STATE_SCENARIOS)) {
  test(`${stateName} fits a small phone at the largest iOS text size`, async ({ page }) => {
    const switches = { ...scenario.switches, fontScale: 3.571 };

    await openScenario(page, { ...scenario, device: DEVICES.smallPhone, switches });

    expect(await findLayoutFaults(page)).toEqual([]);
  });
}

for (const language of Object.keys(CATALOGUES)) {
  test(`the toolbar labels take at most two lines in ${language}`, async ({ page }) => {
    await openPreview(page, { selections, switches: { language } });

    const name = CATALOGUES[language].toolbar.syncToWatch;
    await expect(page.getByRole('button', { name })).toHaveCSS('height', '48px');
  });
}

for (const [faultName, declaration] of [
  ['overlap', 'top: 40px'],
  ['clipped', 'left: 300px'],
]) {
  test(`findLayoutFaults detects the fault "${faultName}"`, async ({ page }) => {
    await openPreview(page, { selections });

    await page.addStyleTag({ content: `[data-testid=instruction] { ${declaration} }` });

    expect(await findLayoutFaults(page)).toContainEqual(
      expect.stringContaining(`${faultName}: Ask`),
    );
  });
}
