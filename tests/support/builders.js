import { listFields } from '@/lib/fields';
import { createProfile, mapProfileKinds, toggleField } from '@/lib/profile';
import { createSnapshot } from '@/lib/snapshot';
import { serializeRecord } from '@/lib/storageFormat';

export const TIMESTAMP = '2027-01-08T09:12:00.000Z';

export const ALL_FIELD_TYPES = [
  'name',
  'company',
  'department',
  'jobTitle',
  'phone',
  'email',
  'address',
  'url',
];

export function buildContact(overrides) {
  return { id: '1', givenName: 'Ana', familyName: 'Rivera', ...overrides };
}

export function buildSnapshot(overrides) {
  return createSnapshot(buildContact(overrides), TIMESTAMP);
}

/** Builds a profile that selects every field of `snapshot` whose type is in `fieldTypes`. */
export function buildProfile(snapshot, fieldTypes = ALL_FIELD_TYPES, kind = 'work') {
  return listFields(snapshot)
    .filter((field) => fieldTypes.includes(field.type))
    .reduce(toggleField, createProfile(kind, TIMESTAMP));
}

/** `selections` maps a profile kind to the field types that it selects. */
export function buildRecord(contactDetails, selections = {}) {
  const snapshot = createSnapshot(contactDetails, TIMESTAMP);
  return {
    snapshot,
    profiles: mapProfileKinds((kind) => buildProfile(snapshot, selections[kind] ?? [], kind)),
    settings: { locale: 'en', selectedContactId: snapshot.id },
  };
}

export function buildStoredJson(contactDetails, selections) {
  return serializeRecord(buildRecord(contactDetails, selections));
}

export function joinVCardLines(lines) {
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');
}

/** Builds a contact whose name and job title give a payload of exactly `byteCount` bytes. */
export function buildContactOfPayloadSize(byteCount) {
  const overhead = joinVCardLines(['N:Rivera;Ana;;;', 'FN:Ana Rivera', 'TITLE:']).length;
  return buildContact({ jobTitle: ''.padEnd(byteCount - overhead, 'Lead-designer-') });
}
