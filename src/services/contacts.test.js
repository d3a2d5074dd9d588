import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { createSnapshot } from '@/lib/snapshot';
import { contacts } from '@/services/contacts';

// The package's root import needs its native classes, which Jest lacks.
jest.mock('expo-contacts', () => ({
  Contact: Object.assign(jest.fn(), {
    presentPicker: jest.fn(),
    presentCreateForm: jest.fn(),
    getCount: jest.fn(),
  }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));

const getDetails = jest.fn();

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getDetails.mockReset();
  Contact.mockImplementation(() => ({ getDetails }));
  getPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
});

test.each([
  [{ status: 'granted', granted: true, accessPrivileges: 'all' }, 'full'],
  [{ status: 'granted', granted: true }, 'full'],
  [{ status: 'granted', granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'denied', granted: false, accessPrivileges: 'none' }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedAccess) => {
  requestPermissionsAsync.mockResolvedValue(response);

  expect(await contacts.requestAccess()).toBe(expectedAccess);
});

describe.each([
  ['ios', Contact.presentPicker],
  ['android', presentContactPickerAsync],
])('the %s picker', (platform, presentPicker) => {
  test.each([
    [{ id: '42' }, '42'],
    [null, null],
  ])('maps the result %j to %j', async (result, expectedId) => {
    jest.replaceProperty(Platform, 'OS', platform);
    presentPicker.mockResolvedValueOnce(result);

    expect(await contacts.pickContactId()).toBe(expectedId);
  });
});

test('requests no photo, note or birthday', async () => {
  getDetails.mockResolvedValue({});

  await contacts.fetchDetails('42');

  expect(getDetails).toHaveBeenCalledWith([
    'givenName',
    'middleName',
    'familyName',
    'prefix',
    'suffix',
    'company',
    'department',
    'jobTitle',
    'phones',
    'emails',
    'addresses',
    'urlAddresses',
  ]);
});

test('returns details that convert to a snapshot', async () => {
  getDetails.mockResolvedValue({
    givenName: 'Ana',
    familyName: null,
    phones: [{ id: '7', label: null, number: '+1 555 0100' }],
    emails: [{ id: '8', label: 'work', address: null }],
    addresses: [{ id: '9', label: 'home', street: '', city: null, postcode: '01010' }],
    urlAddresses: [{ id: '10', label: 'homepage', url: 'example.test' }],
  });

  const snapshot = createSnapshot(await contacts.fetchDetails('42'), '2027-01-08T09:12:00.000Z');

  expect(snapshot).toMatchObject({
    id: '42',
    givenName: 'Ana',
    phones: [{ label: '', value: '+1 555 0100' }],
    emails: [],
    addresses: [{ postalCode: '01010' }],
    urls: [{ value: 'example.test' }],
  });
});

test('resolves to null for a contact that a working store does not have', async () => {
  getDetails.mockRejectedValue(createCodedError('ERR_CONTACT_NOT_FOUND'));

  expect(await contacts.fetchDetails('42')).toBeNull();
});

test('rejects when "not found" comes from a failing store', async () => {
  getDetails.mockRejectedValue(createCodedError('ERR_CONTACT_NOT_FOUND'));
  Contact.getCount.mockRejectedValueOnce(createCodedError('ERR_UNEXPECTED'));

  await expect(contacts.fetchDetails('42')).rejects.toThrow('ERR_UNEXPECTED');
});

test('finds the contact after a transient "not found"', async () => {
  getDetails.mockRejectedValueOnce(createCodedError('ERR_CONTACT_NOT_FOUND'));
  getDetails.mockResolvedValueOnce({ givenName: 'Ana' });

  expect(await contacts.fetchDetails('42')).toEqual({ id: '42', givenName: 'Ana' });
});

test('rejects with any other error', async () => {
  getDetails.mockRejectedValue(createCodedError('ERR_PERMISSION'));

  await expect(contacts.fetchDetails('42')).rejects.toThrow('ERR_PERMISSION');
});

test.each([
  [6, true],
  [5, false],
])(
  'after a form that reports a cancel, a count from 5 to %i resolves to %s',
  async (nextCount, expectedResult) => {
    Contact.getCount.mockResolvedValueOnce(5).mockResolvedValueOnce(nextCount);
    Contact.presentCreateForm.mockResolvedValueOnce(false);

    expect(await contacts.presentCreateForm('Cancel')).toBe(expectedResult);
  },
);

test('gives the create form its localized cancel label', async () => {
  await contacts.presentCreateForm('Abbrechen');

  expect(Contact.presentCreateForm).toHaveBeenCalledWith({}, { cancelButtonTitle: 'Abbrechen' });
});
