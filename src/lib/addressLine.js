import { hasCjkLetter } from '@/lib/cjkScript';

// Spaces separate the components of a group, and commas separate the groups.
const POSTAL_CODE_AFTER_REGION = [['street'], ['city'], ['region', 'postalCode'], ['country']];
const POSTAL_CODE_BEFORE_CITY = [['street'], ['postalCode', 'city'], ['region'], ['country']];
const POSTAL_CODE_SEPARATE = [['street'], ['city'], ['region'], ['postalCode'], ['country']];
const LARGEST_UNIT_FIRST = [['country', 'postalCode', 'region', 'city', 'street']];

const GROUPS_BY_LOCALE = {
  de: POSTAL_CODE_BEFORE_CITY,
  'en-GB': POSTAL_CODE_SEPARATE,
  es: POSTAL_CODE_BEFORE_CITY,
  'es-MX': POSTAL_CODE_BEFORE_CITY,
  fr: POSTAL_CODE_BEFORE_CITY,
  it: POSTAL_CODE_BEFORE_CITY,
  nl: POSTAL_CODE_BEFORE_CITY,
  'pt-BR': POSTAL_CODE_SEPARATE,
};

function joinPresent(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/**
 * Formats an AddressItem as one line in the order that `locale` uses. An address written in
 * Chinese, Japanese or Korean starts with its largest unit in every locale.
 */
export function formatAddressLine(address, locale) {
  const isCjk = hasCjkLetter(address.street + address.city + address.region);
  const groups = isCjk
    ? LARGEST_UNIT_FIRST
    : (GROUPS_BY_LOCALE[locale] ?? POSTAL_CODE_AFTER_REGION);
  const groupTexts = groups.map((names) =>
    joinPresent(
      names.map((name) => address[name]),
      ' ',
    ),
  );
  return joinPresent(groupTexts, ', ').replace(/\n+/g, isCjk ? ' ' : ', ');
}
