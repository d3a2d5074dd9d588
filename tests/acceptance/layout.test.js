import { screen, within } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import {
  launchApp,
  pressButton,
  resizeWindow,
  runAction,
  saveToggledFields,
  scanCode,
  swipeToPage,
  toggleField,
} from '../support/launchApp';

const selections = { work: ['name'], personal: ['name'] };
const LANDSCAPE_WINDOW = { width: 844, height: 390 };

test.each([
  ['a phone', {}, 1],
  ['a short window', { width: 375, height: 667 }, 0],
  ['font scale 2', { fontScale: 2 }, 0],
])('for %s, the toolbar keeps its accessible names', async (_, window, visibleLabelCount) => {
  await launchApp({ selections, window });

  expect(screen.getByRole('button', { name: 'Refresh contact' })).toBeOnTheScreen();
  expect(screen.queryAllByText('Refresh contact')).toHaveLength(visibleLabelCount);
});

test.each([
  [1, false],
  [2, false],
  [3.1, true],
])(
  'at font scale %d in a 320x568 window, the footer scrolls with the page: %s',
  async (fontScale, isInScrollView) => {
    await launchApp({ selections, window: { width: 320, height: 568, fontScale } });

    const scrollView = screen.getByTestId('control-pane').findByType(ScrollView);
    expect(within(scrollView).queryByTestId('pager-footer') !== null).toBe(isInScrollView);
  },
);

describe.each([1, 2, 3.1])('at font scale %d in a 320x568 window', (fontScale) => {
  const window = { width: 320, height: 568, fontScale };

  test('the code is between 220 points and the width of its card', async () => {
    await launchApp({ selections, window });

    expect(screen.getByRole('img')).toHaveStyle({ height: 220, maxHeight: 262, aspectRatio: 1 });
  });

  test('the editor saves', async () => {
    await launchApp({ selections, window });

    await saveToggledFields(/^Company/);

    expect(await scanCode()).toContain('ORG:Northwind');
  });
});

test.each([
  ['vertical', { width: 950, height: 670 }, { left: 16, top: 16, width: 433, height: 638 }],
  ['horizontal', { width: 390, height: 930 }, { left: 16, top: 16, width: 358, height: 423 }],
])('a %s hinge keeps the pager in the first segment', async (hinge, window, expectedPane) => {
  await launchApp({ selections, window, switches: { hinge } });

  expect(screen.getByTestId('code-pane')).toHaveStyle(expectedPane);
});

describe.each([
  ['rotating', () => resizeWindow(LANDSCAPE_WINDOW)],
  ['half folding', (device) => runAction(() => device.setSwitches({ hinge: 'horizontal' }))],
])('%s', (_, changePosture) => {
  test('keeps the current page', async () => {
    const device = await launchApp({ selections });
    await swipeToPage(1);

    await changePosture(device);

    expect(screen.getByTestId('code-pager')).toHaveProp('initialPage', 1);
  });

  test('keeps unsaved edits', async () => {
    const device = await launchApp({ selections });
    await pressButton('Edit');
    await toggleField(/^Company/);

    await changePosture(device);

    expect(screen.getByRole('switch', { name: /^Company/ })).toBeChecked();
  });
});
