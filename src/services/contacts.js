import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import { CONTACT_DETAIL_FIELDS } from '@/lib/snapshot';

function convertToAccess({ granted, accessPrivileges }) {
  if (!granted) {
    return 'denied';
  }
  return accessPrivileges === 'limited' ? 'limited' : 'full';
}

async function pickContactId() {
  // Contact.presentPicker sets no MIME type, so Android 14 and later may open the photo picker.
  const contact =
    Platform.OS === 'android' ? await presentContactPickerAsync() : await Contact.presentPicker();
  return contact?.id ?? null;
}

async function findDetails(contactId) {
  try {
    const details = await new Contact(contactId).getDetails(CONTACT_DETAIL_FIELDS);
    return { ...details, id: contactId };
  } catch (error) {
    if (error.code === 'ERR_CONTACT_NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

// iOS reports every store error as "not found". getCount rejects while the store is failing, and
// the second lookup covers an error that has already passed.
async function fetchDetails(contactId) {
  const details = await findDetails(contactId);
  if (details || convertToAccess(await getPermissionsAsync()) !== 'full') {
    return details;
  }
  await Contact.getCount();
  return findDetails(contactId);
}

// Some Android contacts apps report a saved form as cancelled.
async function presentCreateForm(cancelLabel) {
  const previousCount = await Contact.getCount();
  const isSaved = await Contact.presentCreateForm({}, { cancelButtonTitle: cancelLabel });
  return isSaved || (await Contact.getCount()) > previousCount;
}

export const contacts = {
  /** Resolves to 'full', 'limited' or 'denied', without a prompt. */
  getAccess: async () => convertToAccess(await getPermissionsAsync()),
  /** Like getAccess, but prompts when the system allows it. */
  requestAccess: async () => convertToAccess(await requestPermissionsAsync()),
  /** Resolves to null when the user cancels. */
  pickContactId,
  /** Resolves to null when the contact is not found or, under limited access, not shared. */
  fetchDetails,
  presentAccessPicker: () => Contact.presentAccessPicker(),
  /** Resolves to whether a contact was created. Without `cancelLabel`, iOS shows English. */
  presentCreateForm,
};
