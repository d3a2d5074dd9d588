import { contactRecordSchema, NewerFormatError, parseRecord } from '@/lib/storageFormat';
import { buildVCard } from '@/lib/vcard';

import recordV1 from '../../tests/fixtures/contactRecordV1.json';
import { joinVCardLines } from '../../tests/support/builders';

function parseWithOverrides(overrides) {
  return parseRecord(JSON.stringify({ ...recordV1, ...overrides }), contactRecordSchema);
}

test('opens a version 1 record whole', () => {
  expect({ version: 1, ...parseWithOverrides({}) }).toEqual(recordV1);
});

test('derives the original code from a version 1 record', () => {
  const { snapshot, profiles } = parseWithOverrides({});

  expect(buildVCard(snapshot, profiles.work)).toBe(
    joinVCardLines([
      'N:Rivera;Ana;;;',
      'FN:Ana Rivera',
      'ORG:Northwind',
      'URL:https://example.test',
    ]),
  );
});

test('recognizes a newer version', () => {
  expect(() => parseWithOverrides({ version: 2 })).toThrow(NewerFormatError);
});

test.each([
  ['no version', { version: undefined }],
  ['a missing profile', { profiles: { work: recordV1.profiles.work } }],
  [
    'a profile under another kind',
    { profiles: { ...recordV1.profiles, work: recordV1.profiles.personal } },
  ],
  ['a malformed snapshot', { snapshot: { ...recordV1.snapshot, phones: 'none' } }],
])('rejects a record with %s', (_, overrides) => {
  expect(() => parseWithOverrides(overrides)).toThrow(/invalid_/);
});
