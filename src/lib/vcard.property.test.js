import * as fc from 'fast-check';

import { listFields } from '@/lib/fields';
import { createProfile, toggleField } from '@/lib/profile';
import { encodeQrMatrix } from '@/lib/qrMatrix';
import { createSnapshot } from '@/lib/snapshot';
import { buildVCard } from '@/lib/vcard';

import { TIMESTAMP } from '../../tests/support/builders';
import { decodeMatrix } from '../../tests/support/decodeMatrix';
import { parseVCard } from '../../tests/support/parseVCard';

const SEED = 20270108;

const syntaxFragment = fc.constantFrom(
  ',',
  ';',
  ':',
  '\\',
  '\\n',
  '\n',
  '\r\n',
  '"',
  ' ',
  '\ud83d',
);
const text = fc.string({
  unit: fc.oneof(
    syntaxFragment,
    fc.string({ maxLength: 2 }),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 8,
});
const optionalText = fc.option(text);
const label = fc.oneof(fc.constantFrom('home', 'work', 'mobile', 'faxWork'), optionalText);

function createTextFields(names) {
  return Object.fromEntries(names.map((name) => [name, optionalText]));
}

function createRows(...valueNames) {
  return fc.array(fc.record({ label, ...createTextFields(valueNames) }), { maxLength: 3 });
}

const snapshots = fc
  .record({
    id: fc.constant('1'),
    ...createTextFields(['givenName', 'middleName', 'familyName', 'prefix', 'suffix']),
    ...createTextFields(['company', 'department', 'jobTitle']),
    phones: createRows('number'),
    emails: createRows('address'),
    addresses: createRows('street', 'city', 'region', 'postcode', 'country'),
    urlAddresses: createRows('url'),
  })
  .map((contactDetails) => createSnapshot(contactDetails, TIMESTAMP));

const selections = snapshots.chain((snapshot) =>
  fc.subarray(listFields(snapshot)).map((fields) => {
    const profile = fields.reduce(toggleField, createProfile('work', TIMESTAMP));
    return { snapshot, fields, payload: buildVCard(snapshot, profile) };
  }),
);

function listExpectedProperties(snapshot, fields) {
  const getValue = (type) => fields.find((field) => field.type === type)?.value ?? '';
  const getItems = (type) => fields.filter((field) => field.type === type).map(({ item }) => item);
  const { familyName, givenName, middleName, prefix, suffix } = snapshot;
  const organization = getValue('department')
    ? [getValue('company'), getValue('department')]
    : getValue('company');

  return [
    ['n', getValue('name') && [familyName, givenName, middleName, prefix, suffix]],
    ['fn', getValue('name')],
    ['org', organization],
    ['title', getValue('jobTitle')],
    ...getItems('phone').map(({ value }) => ['tel', value]),
    ...getItems('email').map(({ value }) => ['email', value]),
    ...getItems('address').map((item) => [
      'adr',
      ['', '', item.street, item.city, item.region, item.postalCode, item.country],
    ]),
    ...getItems('url').map(({ value }) => ['url', value]),
  ].filter(([, value]) => value);
}

test('an independent parser reads back exactly the selected values', () => {
  fc.assert(
    fc.property(selections, ({ snapshot, fields, payload }) => {
      expect(parseVCard(payload)).toEqual(listExpectedProperties(snapshot, fields));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('an independent decoder reads back exactly the payload', async () => {
  await fc.assert(
    fc.asyncProperty(selections, async ({ payload }) => {
      expect((await decodeMatrix(encodeQrMatrix(payload))).text).toBe(payload);
    }),
    { seed: SEED, numRuns: 40 },
  );
});
