import { ContactTooLargeError } from '@/lib/snapshot';

import { buildSnapshot, TIMESTAMP } from '../../tests/support/builders';

function createPhones(count) {
  return Array.from({ length: count }, (_, index) => ({ number: String(index) }));
}

test('keeps only the fields that a code can share', () => {
  const snapshot = buildSnapshot({ company: null, phones: null, note: 'Private', image: 'a.jpg' });

  expect(snapshot).toEqual({
    id: '1',
    givenName: 'Ana',
    middleName: '',
    familyName: 'Rivera',
    prefix: '',
    suffix: '',
    company: '',
    department: '',
    jobTitle: '',
    phones: [],
    emails: [],
    addresses: [],
    urls: [],
    fetchedAt: TIMESTAMP,
  });
});

test('drops items without a value', () => {
  const snapshot = buildSnapshot({
    phones: [{ label: 'home', number: ' \u200e' }, { number: null }],
    addresses: [{ label: 'home', street: '', city: null }],
  });

  expect(snapshot).toMatchObject({ phones: [], addresses: [] });
});

test('merges items that are equal after cleaning', () => {
  const phones = [
    { label: 'home', number: '+1 555 0100' },
    { label: 'home', number: '\u202d+1\u00a0555 0100 ' },
  ];

  expect(buildSnapshot({ phones }).phones).toHaveLength(1);
});

test('keeps equal values that have different labels', () => {
  const phones = [
    { label: 'home', number: '+1 555 0100' },
    { label: 'work', number: '+1 555 0100' },
  ];

  expect(buildSnapshot({ phones }).phones).toHaveLength(2);
});

test('keeps items whose label and value concatenate to the same text', () => {
  const phones = [
    { label: 'Line 1', number: '23' },
    { label: 'Line 12', number: '3' },
  ];

  expect(buildSnapshot({ phones }).phones).toHaveLength(2);
});

test('derives a key from the label and value, not the row id', () => {
  const phones = [{ id: 'row-7', label: 'mobile', number: '+1 555 0100' }];

  expect(buildSnapshot({ phones }).phones[0].key).toBe('076675c71e4dfc64');
});

test('accepts 300 items', () => {
  expect(buildSnapshot({ phones: createPhones(300) }).phones).toHaveLength(300);
});

test('accepts 256 KB of text', () => {
  const company = 'x'.repeat(256 * 1024 - 'AnaRivera'.length);

  expect(buildSnapshot({ company }).company).toBe(company);
});

test.each([
  ['301 items', { phones: createPhones(300), emails: [{ address: 'ana@example.test' }] }],
  ['a field over 256 KB', { company: 'x'.repeat(256 * 1024) }],
  ['an item over 256 KB in UTF-8', { addresses: [{ street: '山'.repeat(90_000) }] }],
])('refuses %s', (_, overrides) => {
  expect(() => buildSnapshot(overrides)).toThrow(ContactTooLargeError);
});
