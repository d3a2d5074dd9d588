import { LOCATION_TYPES, PHONE_TYPES } from '@/constants/labels';
import { formatFullName } from '@/lib/fullName';

// An unescaped newline would end the property and start another one.
function escapeValue(value) {
  return (value ?? '').replace(/[\\,;]/g, '\\$&').replace(/\n/g, '\\n');
}

// `type` comes only from the label tables. A custom label is private, and could break the line.
function formatProperty(name, components, type) {
  const parameter = type ? `;TYPE=${type}` : '';
  return `${name}${parameter}:${components.map(escapeValue).join(';')}`;
}

function selectItems(items, keys) {
  const keySet = new Set(keys);
  return items.filter((item) => keySet.has(item.key));
}

function buildNameLines(snapshot, profile) {
  const fullName = formatFullName(snapshot);
  if (!profile.includeName || !fullName) {
    return [];
  }
  const { familyName, givenName, middleName, prefix, suffix } = snapshot;
  return [
    formatProperty('N', [familyName, givenName, middleName, prefix, suffix]),
    formatProperty('FN', [fullName]),
  ];
}

function buildOrganizationLines(snapshot, profile) {
  const company = profile.includeCompany ? snapshot.company : '';
  const department = profile.includeDepartment ? snapshot.department : '';
  const lines = [];
  if (company || department) {
    lines.push(formatProperty('ORG', department ? [company, department] : [company]));
  }
  if (profile.includeJobTitle && snapshot.jobTitle) {
    lines.push(formatProperty('TITLE', [snapshot.jobTitle]));
  }
  return lines;
}

function formatAddressProperty({ label, street, city, region, postalCode, country }) {
  // The first two components, PO box and extended address, are not available from the system.
  const components = ['', '', street, city, region, postalCode, country];
  return formatProperty('ADR', components, LOCATION_TYPES.get(label));
}

/** Builds the vCard 3.0 text of the fields of `snapshot` that `profile` selects. */
export function buildVCard(snapshot, profile) {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...buildNameLines(snapshot, profile),
    ...buildOrganizationLines(snapshot, profile),
    ...selectItems(snapshot.phones, profile.phoneKeys).map(({ label, value }) =>
      formatProperty('TEL', [value], PHONE_TYPES.get(label)),
    ),
    ...selectItems(snapshot.emails, profile.emailKeys).map(({ label, value }) =>
      formatProperty('EMAIL', [value], LOCATION_TYPES.get(label)),
    ),
    ...selectItems(snapshot.addresses, profile.addressKeys).map(formatAddressProperty),
    ...selectItems(snapshot.urls, profile.urlKeys).map(({ value }) =>
      formatProperty('URL', [value]),
    ),
    'END:VCARD',
  ];
  return `${lines.join('\r\n')}\r\n`;
}
