import { fireEvent, screen } from 'expo-router/testing-library';

import { SAMPLE_CONTACTS } from '../../dev/sampleContacts';
import { buildContact } from '../support/builders';
import { launchApp, pressButton, relaunchApp, runAction, scanCode } from '../support/launchApp';

const selections = { work: ['name', 'company', 'phone'], personal: ['name', 'email'] };

async function refreshWith(switches) {
  const device = await launchApp({ selections, switches });
  await pressButton('Refresh contact');
  return device;
}

test('shows a busy button while the contact is read', async () => {
  await refreshWith({ contactRead: 'stalls' });

  expect(screen.getByRole('button', { name: 'Refresh contact' })).toBeBusy();
});

test.each([
  ['none', 'Already up to date'],
  ['phoneAdded', 'Contact updated'],
  ['phoneRemoved', 'Home phone is no longer on your card.'],
  ['companyOversized', 'Too much is now selected in: Work.'],
])('after the edit %s, says "%s"', async (contactEdit, expectedText) => {
  await refreshWith({ contactEdit });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reads the contact once for a double tap', async () => {
  const device = await launchApp({ selections });
  const fetchDetails = jest.spyOn(device.services.contacts, 'fetchDetails');
  const button = screen.getByRole('button', { name: 'Refresh contact' });

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(fetchDetails).toHaveBeenCalledTimes(1);
});

test('names the previous value of an edited number, and says that the new one is off', async () => {
  const contact = {
    ...SAMPLE_CONTACTS.typical,
    phones: [{ label: 'mobile', number: '+1 555 0999' }],
  };
  await launchApp({ contact, selections });

  await pressButton('Refresh contact');

  expect(
    screen.getByText(
      'Mobile (+1 555 0999) is no longer on your card. New fields stay off until you turn them on.',
    ),
  ).toBeOnTheScreen();
});

test('shares the new value of a selected company', async () => {
  await refreshWith({ contactEdit: 'companyChanged' });

  expect(await scanCode()).toContain('ORG:Southwind');
});

test('stores a new number unselected', async () => {
  const device = await refreshWith({ contactEdit: 'phoneAdded' });

  const { snapshot, profiles } = device.getStoredRecord();
  expect(snapshot.phones).toHaveLength(3);
  expect(profiles).toEqual(JSON.parse(device.initialJson).profiles);
});

test('keeps the selection of a profile that no longer fits a code', async () => {
  const device = await refreshWith({ contactEdit: 'companyOversized' });

  expect(screen.getByText('Too much selected; deselect some fields')).toBeOnTheScreen();
  expect(device.getStoredRecord().profiles).toEqual(JSON.parse(device.initialJson).profiles);
});

test.each([
  [{ contactAccess: 'denied' }, 'Contacts access is off'],
  [{ contactAccess: 'limited' }, 'Allow access to your card'],
  [{ contactRead: 'fails' }, 'Couldn’t read your card'],
  [{ contactEdit: 'phoneRemoved', storageWrite: 'fails' }, 'Couldn’t save'],
  [{ contactEdit: 'deleted', storageWrite: 'fails' }, 'Couldn’t save'],
  [{ contactEdit: 'renamed' }, 'Is this still your card?'],
])('with %j, says "%s" and changes nothing', async (switches, expectedTitle) => {
  const device = await refreshWith(switches);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('changes nothing when the card has grown past the contact limit', async () => {
  const device = await launchApp({ contact: buildContact({ id: 'overLimit' }), selections });

  await pressButton('Refresh contact');

  expect(screen.getByText('This card is too large')).toBeOnTheScreen();
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('reports a slow result once the editor has closed', async () => {
  const device = await refreshWith({ contactEdit: 'phoneRemoved', contactRead: 'stalls' });
  await pressButton('Edit');
  await runAction(() => device.setSwitches({ contactRead: 'succeeds' }));

  await pressButton('Cancel');

  expect(screen.getByText('1 field removed')).toBeOnTheScreen();
});

test('does not store a key that a slow result removed while the editor was open', async () => {
  const device = await refreshWith({ contactEdit: 'phoneRemoved', contactRead: 'stalls' });
  await pressButton('Edit');
  await runAction(() => device.setSwitches({ contactRead: 'succeeds' }));

  await pressButton('Save');

  expect(device.getStoredRecord().profiles.work.phoneKeys).toHaveLength(1);
});

describe('revoked access', () => {
  test('still shows the stored code', async () => {
    await refreshWith({ contactAccess: 'denied' });

    await pressButton('Not now');

    expect(await scanCode()).toContain('TEL;TYPE=CELL:+1 555 0100');
  });

  test('offers the system settings', async () => {
    const device = await refreshWith({ contactAccess: 'denied' });

    await pressButton('Open Settings');

    expect(device.getCallArguments('openSettings')).toHaveLength(1);
  });

  test('during the read is not taken for a deletion', async () => {
    const device = await refreshWith({ contactRead: 'stalls' });

    await runAction(() => device.setSwitches({ contactAccess: 'denied', contactRead: 'succeeds' }));

    expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
    expect(device.getStoredJson()).toBe(device.initialJson);
  });
});

test('refreshes under limited access once the access picker shares the card', async () => {
  const device = await refreshWith({ contactAccess: 'limited', contactEdit: 'companyChanged' });

  await pressButton('Continue');

  expect(device.getStoredRecord().snapshot.company).toBe('Southwind');
});

test.each([
  ['Update', 'Bea'],
  ['Cancel', 'Ana'],
])('answering %s to a changed name stores the given name %s', async (buttonName, givenName) => {
  const device = await refreshWith({ contactEdit: 'renamed' });

  await pressButton(buttonName);

  expect(device.getStoredRecord().snapshot.givenName).toBe(givenName);
});

describe('a deleted contact', () => {
  test('keeps the flags and clears the keys', async () => {
    const device = await refreshWith({ contactEdit: 'deleted' });

    expect(device.getStoredRecord().profiles).toMatchObject({
      work: { includeName: true, includeCompany: true, phoneKeys: [] },
      personal: { includeName: true, emailKeys: [] },
    });
  });

  test('applies the kept flags to a card with the same name', async () => {
    const device = await refreshWith({ contactEdit: 'deleted' });

    await pressButton('Choose my contact');

    expect(device.getStoredRecord()).toMatchObject({
      profiles: { work: { includeCompany: true, phoneKeys: [] } },
      settings: { selectedContactId: 'typical-recreated' },
    });
  });

  test('asks before applying the kept flags to another name', async () => {
    const device = await refreshWith({ contactEdit: 'deleted', pickedContact: 'japanese' });

    await pressButton('Choose my contact');

    expect(screen.getByText(/“山田 太郎” instead of “Ana Rivera”/)).toBeOnTheScreen();
    expect(device.getStoredRecord().snapshot.givenName).toBe('Ana');
  });

  test('is not read again under its old id after a restart', async () => {
    const device = await refreshWith({ contactEdit: 'deleted' });
    await relaunchApp(device);
    const fetchDetails = jest.spyOn(device.services.contacts, 'fetchDetails');

    await pressButton('Refresh contact');

    expect(screen.getByText('Your card is no longer in Contacts')).toBeOnTheScreen();
    expect(fetchDetails).not.toHaveBeenCalled();
  });
});
