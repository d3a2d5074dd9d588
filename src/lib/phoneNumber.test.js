import { hasCountryCode } from '@/lib/phoneNumber';

test.each([
  ['+1 555 0100', true],
  ['(+49) 30 5550', true],
  ['(555) 0100', false],
  ['555 0100 + 12', false],
])('hasCountryCode(%j) is %s', (phoneNumber, expectedResult) => {
  expect(hasCountryCode(phoneNumber)).toBe(expectedResult);
});
