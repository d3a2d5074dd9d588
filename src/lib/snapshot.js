import { MAX_CONTACT_BYTES, MAX_CONTACT_ITEMS } from '@/constants/limits';
import { cleanIdentifier, cleanPhoneNumber, cleanText } from '@/lib/cleanText';
import { hashText } from '@/lib/hash';
import { countUtf8Bytes } from '@/lib/utf8';

const SCALAR_DETAIL_FIELDS = [
  'givenName',
  'middleName',
  'familyName',
  'prefix',
  'suffix',
  'company',
  'department',
  'jobTitle',
];
const LIST_DETAIL_FIELDS = ['phones', 'emails', 'addresses', 'urlAddresses'];

/** The only expo-contacts fields that the app requests. */
export const CONTACT_DETAIL_FIELDS = [...SCALAR_DETAIL_FIELDS, ...LIST_DETAIL_FIELDS];

export class ContactTooLargeError extends Error {}

function assertWithinLimits(contactDetails) {
  const itemCount = LIST_DETAIL_FIELDS.reduce(
    (total, fieldName) => total + (contactDetails[fieldName]?.length ?? 0),
    0,
  );
  if (itemCount > MAX_CONTACT_ITEMS) {
    throw new ContactTooLargeError(
      `contactDetails has ${itemCount} items; the limit is ${MAX_CONTACT_ITEMS}`,
    );
  }

  const items = LIST_DETAIL_FIELDS.flatMap((fieldName) => contactDetails[fieldName] ?? []);
  const text = [
    ...SCALAR_DETAIL_FIELDS.map((fieldName) => contactDetails[fieldName]),
    ...items.flatMap(({ id, ...values }) => Object.values(values)),
  ].join('');
  // The length is a lower bound of the byte count, so a huge contact is refused without encoding.
  if (text.length > MAX_CONTACT_BYTES || countUtf8Bytes(text) > MAX_CONTACT_BYTES) {
    throw new ContactTooLargeError(`contactDetails has more than ${MAX_CONTACT_BYTES} bytes`);
  }
}

/** Cleans `rows` with `readValues`, drops blank rows, and merges rows that have the same key. */
function createItems(rows, readValues) {
  const itemsByKey = new Map();
  for (const row of rows ?? []) {
    const label = cleanText(row.label);
    const values = readValues(row);
    if (Object.values(values).some(Boolean)) {
      const key = hashText(JSON.stringify([label, ...Object.values(values)]));
      itemsByKey.set(key, { key, label, ...values });
    }
  }
  return [...itemsByKey.values()];
}

/**
 * Converts the result of expo-contacts' `getDetails`, with `id`, to a ContactSnapshot. A text
 * field that the contact lacks is ''. Throws ContactTooLargeError past the contact limits.
 */
export function createSnapshot(contactDetails, fetchedAt) {
  assertWithinLimits(contactDetails);
  const { id, phones, emails, addresses, urlAddresses } = contactDetails;

  return {
    id,
    ...Object.fromEntries(
      SCALAR_DETAIL_FIELDS.map((fieldName) => [fieldName, cleanText(contactDetails[fieldName])]),
    ),
    phones: createItems(phones, (row) => ({ value: cleanPhoneNumber(row.number) })),
    emails: createItems(emails, (row) => ({ value: cleanIdentifier(row.address) })),
    addresses: createItems(addresses, (row) => ({
      street: cleanText(row.street),
      city: cleanText(row.city),
      region: cleanText(row.region),
      postalCode: cleanText(row.postcode),
      country: cleanText(row.country),
    })),
    urls: createItems(urlAddresses, (row) => ({ value: cleanIdentifier(row.url) })),
    fetchedAt,
  };
}
