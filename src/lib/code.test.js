import { describeCode } from '@/lib/code';

import {
  buildContactOfPayloadSize,
  buildProfile,
  buildSnapshot,
} from '../../tests/support/builders';

test.each([
  [450, 'easy', true],
  [451, 'dense', true],
  [2300, 'dense', true],
  [2301, 'tooLarge', false],
])('gives a payload of %i bytes the status %s', (byteCount, status, valid) => {
  const snapshot = buildSnapshot(buildContactOfPayloadSize(byteCount));

  expect(describeCode(snapshot, buildProfile(snapshot))).toMatchObject({ status, valid });
});

test('is invalid while the name is not selected', () => {
  const snapshot = buildSnapshot({ company: 'Northwind' });

  expect(describeCode(snapshot, buildProfile(snapshot, ['company'])).valid).toBe(false);
});

test('is invalid when the selected name is empty', () => {
  const snapshot = buildSnapshot({ givenName: ' ', familyName: null });
  const profile = { ...buildProfile(snapshot), includeName: true };

  expect(describeCode(snapshot, profile).valid).toBe(false);
});
