import { expect } from '@playwright/test';

import { CATALOGUES } from '@/i18n/catalogues';

import { DEVICES } from '../support/browser/devices';
import { findLayoutFaults } from '../support/browser/findLayoutFaults';
import {
  openPreview,
  pressButton,
  test,
  TYPICAL_SELECTIONS,
  waitForStableLayout,
} from '../support/browser/preview';
import { locateCode, scanCode } from '../support/browser/scanCode';

const FONT_SCALES = [1, 2, 3.1];
const LANGUAGES = ['en', 'de', 'ja'];
// The fake hinge covers this distance on each side of the window's centre.
const HINGE_HALF_THICKNESS = 10;

const CONFIGURATIONS = Object.keys(DEVICES).flatMap((deviceName) =>
  FONT_SCALES.flatMap((fontScale) =>
    LANGUAGES.map((language) => ({ deviceName, fontScale, language })),
  ),
);

async function expectNoLayoutFaults(page, screenName) {
  expect.soft(await findLayoutFaults(page), screenName).toEqual([]);
}

async function expectInstructionAboveIndicator(page) {
  const instruction = await page.getByTestId('instruction').boundingBox();
  const indicator = await page.getByRole('tablist').boundingBox();
  expect(instruction.y + instruction.height).toBeLessThanOrEqual(indicator.y);
}

async function expectCodeInFirstSegment(page, { width, height, insets, hinge }) {
  const code = await locateCode(page).boundingBox();
  const right = hinge === 'vertical' ? width / 2 - HINGE_HALF_THICKNESS : width - insets.right;
  const bottom =
    hinge === 'horizontal' ? height / 2 - HINGE_HALF_THICKNESS : height - insets.bottom;
  expect(code.width).toBeCloseTo(code.height);
  expect(code.width).toBeGreaterThanOrEqual(220);
  expect(code.x).toBeGreaterThanOrEqual(insets.left);
  expect(code.y).toBeGreaterThanOrEqual(insets.top);
  expect(code.x + code.width).toBeLessThanOrEqual(right);
  expect(code.y + code.height).toBeLessThanOrEqual(bottom);
}

test.use({ reducedMotion: 'reduce', deviceScaleFactor: 1 });

for (const { deviceName, fontScale, language } of CONFIGURATIONS) {
  const device = DEVICES[deviceName];
  const text = CATALOGUES[language];
  const options = {
    device,
    selections: TYPICAL_SELECTIONS,
    switches: { fontScale, language, contactAccess: 'denied' },
  };

  test.describe(`${deviceName} at font scale ${fontScale} in ${language}`, () => {
    test('the code scans', async ({ page }) => {
      await openPreview(page, options);

      expect((await scanCode(page)).text).toContain('FN:Ana Rivera');
    });

    test('the code is a square inside the safe area of one segment', async ({ page }) => {
      await openPreview(page, options);

      await locateCode(page).scrollIntoViewIfNeeded();
      await waitForStableLayout(page);

      await expectCodeInFirstSegment(page, device);
    });

    test('check 12: the instruction is above the indicator on every page', async ({ page }) => {
      await openPreview(page, options);

      for (const name of Object.values(text.pages)) {
        await page.getByRole('tab', { name }).click();
        await waitForStableLayout(page);
        await expectInstructionAboveIndicator(page);
      }
    });

    test('nothing overlaps or is clipped on any page or screen', async ({ page }) => {
      await openPreview(page, options);

      for (const [pageName, name] of Object.entries(text.pages)) {
        await page.getByRole('tab', { name }).click();
        await expectNoLayoutFaults(page, pageName);
      }

      await page.getByRole('tab', { name: text.pages.both }).click();
      await pressButton(page, text.codes.edit);
      await expectNoLayoutFaults(page, 'editor');
      await pressButton(page, text.editor.save);

      await pressButton(page, text.toolbar.syncToWatch);
      await expectNoLayoutFaults(page, 'sync sheet');
      await pressButton(page, text.common.done);

      await pressButton(page, text.toolbar.about);
      await expectNoLayoutFaults(page, 'about sheet');

      await pressButton(page, text.about.eraseEverything);
      await expectNoLayoutFaults(page, 'erase dialog');

      await pressButton(page, text.prompts.erase.confirm);
      await expectNoLayoutFaults(page, 'welcome');

      await pressButton(page, text.welcome.chooseContact);
      await expectNoLayoutFaults(page, 'welcome after a denial');
    });
  });
}
