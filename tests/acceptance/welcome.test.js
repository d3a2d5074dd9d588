import { fireEvent, screen } from 'expo-router/testing-library';

import { launchApp, pressButton, runAction } from '../support/launchApp';

test('shows a busy button while the contact is read', async () => {
  await launchApp({ switches: { contactRead: 'stalls' } });

  await pressButton('Choose my contact');

  expect(screen.getByRole('button', { name: 'Opening Contacts…' })).toBeBusy();
});

test.each([
  [{ systemPicker: 'cancels' }, 'No contact chosen'],
  [{ contactAccess: 'denied' }, 'Contacts access is off'],
  [{ contactRead: 'fails' }, 'Couldn’t read your card'],
  [{ storageWrite: 'fails' }, 'Couldn’t save'],
  [{ pickedContact: 'overLimit' }, 'This card is too large'],
])('with %j, says "%s" and stores nothing', async (switches, expectedTitle) => {
  const device = await launchApp({ switches });

  await pressButton('Choose my contact');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(device.getStoredJson()).toBeNull();
});

test('opens the system settings after a denial', async () => {
  const device = await launchApp({ switches: { contactAccess: 'denied' } });
  await pressButton('Choose my contact');

  await pressButton('Open Settings');

  expect(device.getCallArguments('openSettings')).toHaveLength(1);
});

test('clears the denial once the system settings open', async () => {
  await launchApp({ switches: { contactAccess: 'denied' } });
  await pressButton('Choose my contact');

  await pressButton('Open Settings');

  expect(screen.queryByText('Contacts access is off')).toBeNull();
});

test('opens one picker for a double tap', async () => {
  const device = await launchApp();
  const pickContactId = jest.spyOn(device.services.contacts, 'pickContactId');
  const button = screen.getByRole('button', { name: 'Choose my contact' });

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(pickContactId).toHaveBeenCalledTimes(1);
});

test('stores the first pick under limited access once the access picker shares it', async () => {
  const device = await launchApp({ switches: { contactAccess: 'limited' } });
  await pressButton('Choose my contact');

  await pressButton('Continue');

  expect(device.getStoredRecord().snapshot.id).toBe('typical');
});

test('follows the create form with the picker', async () => {
  const device = await launchApp();
  const presentCreateForm = jest.spyOn(device.services.contacts, 'presentCreateForm');

  await pressButton('My card isn’t in Contacts');

  expect(presentCreateForm).toHaveBeenCalledWith('Cancel');
  expect(screen).toHavePathname('/codes');
});

test('does not open the picker after a cancelled create form', async () => {
  const device = await launchApp({ switches: { systemPicker: 'cancels' } });
  const pickContactId = jest.spyOn(device.services.contacts, 'pickContactId');

  await pressButton('My card isn’t in Contacts');

  expect(pickContactId).not.toHaveBeenCalled();
});

test('explains how to add a name to a card that has none', async () => {
  await launchApp({ switches: { pickedContact: 'noName' } });

  await pressButton('Choose my contact');

  expect(screen.getByText(/^Add a first or last name/)).toBeOnTheScreen();
});
