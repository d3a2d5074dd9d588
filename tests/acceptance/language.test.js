import { setDeviceLanguages } from '../support/fakeLocalization';
import { getSelectedTabName, launchApp, runAction } from '../support/launchApp';

const selections = { work: ['name'] };

test('uses the first supported language of the device', async () => {
  await launchApp({ selections, languages: ['sv-SE', 'de-AT'] });

  expect(getSelectedTabName()).toBe('Arbeit');
});

describe('a language change while the app runs', () => {
  async function changeToJapanese() {
    const device = await launchApp({ selections });
    await runAction(() => setDeviceLanguages(['ja-JP']));
    return device;
  }

  test('translates the screen', async () => {
    await changeToJapanese();

    expect(getSelectedTabName()).toBe('仕事');
  });

  test('translates the app shortcuts', async () => {
    const device = await changeToJapanese();

    expect(device.homeScreen.shortcuts).toEqual([{ pageName: 'work', title: '仕事' }]);
  });

  test('is recorded in the settings', async () => {
    const device = await changeToJapanese();

    expect(device.getStoredRecord().settings.locale).toBe('ja');
  });
});
