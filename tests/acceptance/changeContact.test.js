import { screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { SAMPLE_CONTACTS } from '../../dev/sampleContacts';
import { launchApp, pressButton, runAction, scanCode } from '../support/launchApp';

const selections = { work: ['name', 'company', 'phone'], both: ['name'] };

async function confirmChange() {
  await pressButton('Change contact');
  await pressButton('Change');
}

test('resets every profile after another contact is picked', async () => {
  const device = await launchApp({ selections, switches: { pickedContact: 'accented' } });

  await confirmChange();

  expect(device.getStoredRecord()).toMatchObject({
    snapshot: { givenName: 'José' },
    profiles: {
      work: { includeName: false, includeCompany: false, phoneKeys: [] },
      both: { includeName: false },
    },
  });
});

test('treats picking the stored contact as a refresh', async () => {
  await launchApp({ selections, switches: { contactEdit: 'companyChanged' } });

  await confirmChange();

  expect(await scanCode()).toContain('ORG:Southwind');
});

test('changes nothing when the dialog is cancelled', async () => {
  const device = await launchApp({ selections, switches: { pickedContact: 'accented' } });

  await pressButton('Change contact');
  await pressButton('Cancel');

  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('changes nothing when the picker is cancelled', async () => {
  const device = await launchApp({ selections, switches: { systemPicker: 'cancels' } });
  const pickContactId = jest.spyOn(device.services.contacts, 'pickContactId');

  await confirmChange();

  expect(pickContactId).toHaveBeenCalledTimes(1);
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test.each([
  [{ contactAccess: 'denied' }, 'Contacts access is off'],
  [{ contactRead: 'fails' }, 'Couldn’t read your card'],
  [{ storageWrite: 'fails' }, 'Couldn’t save'],
  [{ pickedContact: 'overLimit' }, 'This card is too large'],
])('with %j, says "%s" and changes nothing', async (switches, expectedTitle) => {
  const device = await launchApp({
    selections,
    switches: { pickedContact: 'accented', ...switches },
  });

  await confirmChange();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('does not apply a draft of the previous contact after a slow write', async () => {
  const device = await launchApp({
    selections,
    switches: { pickedContact: 'accented', storageWrite: 'stalls' },
  });
  await confirmChange();
  await pressButton('Edit');
  await pressButton('Save');

  await runAction(() => device.setSwitches({ storageWrite: 'succeeds' }));

  expect(device.getStoredRecord()).toMatchObject({
    snapshot: { id: 'accented' },
    profiles: { work: { includeName: false } },
  });
});

test.each([
  ['the old card', SAMPLE_CONTACTS.typical],
  ['not found', null],
])('ignores a slow refresh that resolves to %s after the change', async (_, lateResult) => {
  const device = await launchApp({ selections, switches: { pickedContact: 'accented' } });
  let resolveRefresh;
  jest.spyOn(device.services.contacts, 'fetchDetails').mockReturnValueOnce(
    new Promise((resolve) => {
      resolveRefresh = resolve;
    }),
  );
  await pressButton('Refresh contact');
  await confirmChange();

  await runAction(() => resolveRefresh(lateResult));

  expect(device.getStoredRecord().settings.selectedContactId).toBe('accented');
  expect(screen.queryByText('Is this still your card?')).toBeNull();
});

test('closes the dialog with the Android back button', async () => {
  await launchApp({ selections });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Change contact');
  const { onRequestClose } = screen.UNSAFE_getByType(Modal).props;
  platform.restore();

  await runAction(onRequestClose);

  expect(screen.queryByText('Change contact?')).toBeNull();
});
