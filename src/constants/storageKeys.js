export const CONTACT_STORAGE_KEY = 'sidecard.contact';

export const SYNC_STORAGE_KEY = 'sidecard.sync';
