import { hasCjkLetter } from '@/lib/cjkScript';

/**
 * Builds the name from its components, or returns '' when the contact has none. The system's
 * display name is never used: it falls back to a company, email address or phone number.
 */
export function formatFullName({ prefix, givenName, middleName, familyName, suffix }) {
  const names = [givenName, middleName, familyName].filter(Boolean);
  if (names.length === 0) {
    return '';
  }
  const orderedNames = names.every(hasCjkLetter) ? [familyName, middleName, givenName] : names;
  return [prefix, ...orderedNames, suffix].filter(Boolean).join(' ');
}
