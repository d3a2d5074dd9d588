import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '../../app/+native-intent';
import { createTestDevice } from '../support/createTestDevice';
import {
  getSelectedTabName,
  launchApp,
  pressButton,
  pressTab,
  runAction,
  saveToggledFields,
  toggleField,
} from '../support/launchApp';

const selections = { work: ['name'], personal: ['name', 'phone'] };

async function followLink(path) {
  await runAction(() => redirectSystemPath({ path: `sidecard:/${path}`, initial: false }));
}

describe('a link', () => {
  test.each([
    ['/codes?page=personal', 'Personal'],
    ['/codes?page=family', 'Work'],
    ['/codes?page=both&page=share', 'Work'],
  ])('%s launches on %s', async (url, expectedTabName) => {
    await launchApp({ selections, url });

    expect(getSelectedTabName()).toBe(expectedTabName);
  });

  test('mounts the pager on its page, so that no other code shows first', async () => {
    await launchApp({ selections, url: '/codes?page=personal' });

    expect(screen.getByTestId('code-pager')).toHaveProp('initialPage', 1);
  });

  test('works a second time after a page change', async () => {
    await launchApp({ selections, url: '/codes?page=personal' });
    await pressTab('Both');
    expect(getSelectedTabName()).toBe('Both');

    await followLink('/codes?page=personal');

    expect(getSelectedTabName()).toBe('Personal');
  });

  test.each([
    ['Save', () => pressButton('Save')],
    ['the back gesture', () => runAction(router.back)],
  ])('is not applied again when %s closes the editor', async (_, closeEditor) => {
    await launchApp({ selections, url: '/codes?page=personal' });
    await pressTab('Work');
    await pressButton('Edit');

    await closeEditor();

    expect(getSelectedTabName()).toBe('Work');
  });

  test('to a sheet opens it above the pager', async () => {
    await launchApp({ selections, url: '/about' });

    await runAction(router.back);

    expect(getSelectedTabName()).toBe('Work');
  });

  test('opens its page once unsaved changes are discarded', async () => {
    await launchApp({ selections });
    await pressButton('Edit');
    await toggleField(/^Company/);

    await followLink('/codes?page=personal');
    await pressButton('Discard');

    expect(getSelectedTabName()).toBe('Personal');
  });

  test('leaves a running app on Welcome before setup', async () => {
    await launchApp();

    await followLink('/codes?page=work');

    expect(screen.getByRole('button', { name: 'Choose my contact' })).toBeOnTheScreen();
  });

  test.each([
    ['sidecard://codes?page=work', true],
    ['sidecard://missing', false],
  ])('%s goes to the router when initial is %s', (path, initial) => {
    expect(redirectSystemPath({ path, initial })).toBe(path);
  });

  test('closes an open sheet', async () => {
    await launchApp({ selections });
    await pressButton('About');

    await followLink('/codes?page=personal');

    expect(getSelectedTabName()).toBe('Personal');
    expect(router.canGoBack()).toBe(false);
  });

  test.each(['/codes?page=work', '/profile/work', '/sync', '/about'])(
    '%s lands on Welcome before setup',
    async (url) => {
      await launchApp({ url });

      expect(screen.getByRole('button', { name: 'Choose my contact' })).toBeOnTheScreen();
    },
  );

  test.each([
    ['/missing', selections, '/codes'],
    ['/profile/family', selections, '/codes'],
    ['/missing', undefined, '/'],
  ])(
    '%s offers a way back, with the selections %j',
    async (url, storedSelections, expectedPath) => {
      await launchApp({ url, selections: storedSelections });

      await pressButton('Open Sidecard');

      expect(screen).toHavePathname(expectedPath);
    },
  );
});

describe('app shortcuts', () => {
  test('exist for the profiles that have a code', async () => {
    const device = await launchApp({ selections });

    expect(device.homeScreen.shortcuts).toEqual([
      { pageName: 'work', title: 'Work' },
      { pageName: 'personal', title: 'Personal' },
    ]);
  });

  test('are removed when their code becomes invalid', async () => {
    const device = await launchApp({ selections: { work: ['name'] } });

    await saveToggledFields(/^Name/);

    expect(device.homeScreen.shortcuts).toEqual([]);
  });

  test('launch the app on their page', async () => {
    const device = createTestDevice({ selections });
    device.homeScreen.launchPageName = 'personal';

    await launchApp({ device });

    expect(getSelectedTabName()).toBe('Personal');
  });

  test.each([
    ['the pager', () => pressTab('Both')],
    ['the editor', () => pressButton('Edit')],
  ])('open their page from %s', async (_, openScreen) => {
    const device = await launchApp({ selections });
    await openScreen();

    await runAction(() => device.homeScreen.tapShortcut('personal'));

    expect(getSelectedTabName()).toBe('Personal');
  });
});
