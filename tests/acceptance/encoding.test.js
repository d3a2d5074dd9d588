import { encodeQrMatrix } from '@/lib/qrMatrix';

import {
  launchApp,
  pressButton,
  resizeWindow,
  saveToggledFields,
  swipeToPage,
  toggleField,
} from '../support/launchApp';

jest.mock('@/lib/qrMatrix', () => ({
  encodeQrMatrix: jest.fn(jest.requireActual('@/lib/qrMatrix').encodeQrMatrix),
}));

async function launchWithCodes() {
  await launchApp({ selections: { work: ['name'], personal: ['name', 'phone'] } });
  encodeQrMatrix.mockClear();
}

test('a toggle does not encode', async () => {
  await launchWithCodes();

  await pressButton('Edit');
  await toggleField(/^Company/);

  expect(encodeQrMatrix).not.toHaveBeenCalled();
});

test('a swipe away and back does not encode', async () => {
  await launchWithCodes();

  await swipeToPage(1);
  await swipeToPage(0);

  expect(encodeQrMatrix).not.toHaveBeenCalled();
});

test('a rotation does not encode', async () => {
  await launchWithCodes();

  await resizeWindow({ width: 844, height: 390 });

  expect(encodeQrMatrix).not.toHaveBeenCalled();
});

test('a save encodes once, for the screen and the watch together', async () => {
  await launchWithCodes();

  await saveToggledFields(/^Company/);

  expect(encodeQrMatrix).toHaveBeenCalledTimes(1);
});
