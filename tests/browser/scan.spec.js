import { expect } from '@playwright/test';

import { SAMPLE_CONTACTS } from '../../dev/sampleContacts';
import { openPreview, pressButton, test, toggleField } from '../support/browser/preview';
import { locateCode, scanCode } from '../support/browser/scanCode';
import { ALL_FIELD_TYPES, buildContactOfPayloadSize } from '../support/builders';
import { parseVCard } from '../support/parseVCard';

async function scanProperties(page) {
  return parseVCard((await scanCode(page)).text);
}

async function createWorkCode(page) {
  await openPreview(page);
  await pressButton(page, 'Choose my contact');
  await pressButton(page, 'Edit');
  await toggleField(page, 'Name');
  await toggleField(page, 'Company');
  await pressButton(page, 'Save');
  await locateCode(page).waitFor();
}

test('check 5: a screenshot of the code holds only the name and the company', async ({ page }) => {
  await createWorkCode(page);

  expect(await scanProperties(page)).toEqual([
    ['n', ['Rivera', 'Ana', '', '', '']],
    ['fn', 'Ana Rivera'],
    ['org', 'Northwind'],
  ]);
});

test('the code survives a reload', async ({ page }) => {
  await createWorkCode(page);

  await page.reload();

  expect(await scanProperties(page)).toContainEqual(['org', 'Northwind']);
});

test('check 7: a code of every field has no photo, note or birthday', async ({ page }) => {
  await openPreview(page, { selections: { work: ALL_FIELD_TYPES } });

  const propertyNames = (await scanProperties(page)).map(([name]) => name);

  expect(propertyNames.join()).toBe('n,fn,org,title,tel,tel,email,email,adr,url');
});

test('check 9: swiping left on Both shows a code of the store link', async ({ page }) => {
  await openPreview(page, { selections: { both: ['name'] } });

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Share');
  expect((await scanCode(page)).text).toBe('https://example.test/sidecard');
});

for (const [sampleName, expectedName] of [
  ['accented', 'Dr. José Ñuño García-Müller'],
  ['japanese', '山田 太郎'],
]) {
  test(`the ${sampleName} name scans as typed`, async ({ page }) => {
    await openPreview(page, {
      contact: SAMPLE_CONTACTS[sampleName],
      selections: { work: ALL_FIELD_TYPES },
    });

    expect(await scanProperties(page)).toContainEqual(['fn', expectedName]);
  });
}

for (const [byteCount, ecLevel] of [
  [1500, 'M'],
  [1501, 'L'],
  [2300, 'L'],
]) {
  test(`a code of ${byteCount} bytes scans at level ${ecLevel}`, async ({ page }) => {
    await openPreview(page, {
      contact: buildContactOfPayloadSize(byteCount),
      selections: { work: ALL_FIELD_TYPES },
    });

    const result = await scanCode(page);

    expect([result.text.length, result.ecLevel]).toEqual([byteCount, ecLevel]);
  });
}
