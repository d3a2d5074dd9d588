import { test as baseTest, expect } from '@playwright/test';

import { CONTACT_STORAGE_KEY } from '@/constants/storageKeys';

import { SAMPLE_CONTACTS } from '../../../dev/sampleContacts';
import { buildStoredJson } from '../builders';
import { DEVICES } from './devices';

export const TYPICAL_SELECTIONS = {
  work: ['name', 'company', 'jobTitle', 'url'],
  personal: ['name', 'phone', 'address'],
};

/** Playwright's `test`, which also fails on a logged warning, an error or a remote request. */
export const test = baseTest.extend({
  problems: [
    async ({ page, baseURL }, runTest) => {
      const problems = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) {
          problems.push(message.text());
        }
      });
      page.on('request', (request) => {
        if (!request.url().startsWith(baseURL)) {
          problems.push(`request to ${request.url()}`);
        }
      });
      await runTest(problems);
      expect(problems.filter((text) => !text.includes('pagerRender switch'))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Launches the preview. With `selections`, `contact` is already stored. */
export async function openPreview(page, options = {}) {
  const { device = DEVICES.phone, contact = SAMPLE_CONTACTS.typical, path = '/' } = options;
  const switches = { hinge: device.hinge, ...options.switches };
  const storedItems = {
    'dev.switches': JSON.stringify({ state: switches, version: 0 }),
    ...(options.selections && {
      [CONTACT_STORAGE_KEY]: buildStoredJson(contact, options.selections),
    }),
  };

  await page.setViewportSize({ width: device.width, height: device.height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.addInitScript((items) => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, items);
    }
  }, storedItems);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openScenario(page, { runSteps, buttons = [], ...options }) {
  await openPreview(page, options);
  await runSteps?.(page);
  for (const buttonName of buttons) {
    await pressButton(page, buttonName);
  }
}

export async function toggleField(page, name) {
  await page.getByRole('switch', { name }).click();
}

export async function setSwitch(page, name, value) {
  await pressButton(page, 'Open dev panel');
  await page.locator(`select[name="${name}"]`).selectOption(value);
  await pressButton(page, 'Close');
}

/** Waits until finite animations have ended and measured layouts have been applied. */
export async function waitForStableLayout(page) {
  await page.evaluate(async () => {
    const readLayout = () =>
      JSON.stringify(
        [...document.querySelectorAll('[dir], [role=img]')].map((node) =>
          node.getBoundingClientRect(),
        ),
      );
    let previousLayout;
    for (let stableFrameCount = 0; stableFrameCount < 6;) {
      await new Promise(requestAnimationFrame);
      const layout = readLayout();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
    const animations = document
      .getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations === 1);
    await Promise.allSettled(animations.map((animation) => animation.finished));
  });
}
