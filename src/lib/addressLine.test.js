import { formatAddressLine } from '@/lib/addressLine';

const address = {
  street: '1 Elm St\nUnit 4',
  city: 'Springfield',
  region: 'MA',
  postalCode: '01010',
  country: 'US',
};

test.each([
  ['en', '1 Elm St, Unit 4, Springfield, MA 01010, US'],
  ['en-GB', '1 Elm St, Unit 4, Springfield, MA, 01010, US'],
  ['de', '1 Elm St, Unit 4, 01010 Springfield, MA, US'],
  ['ja', '1 Elm St, Unit 4, Springfield, MA 01010, US'],
])('formats a Latin-script address for %s', (locale, expectedLine) => {
  expect(formatAddressLine(address, locale)).toBe(expectedLine);
});

test('starts a Japanese address with its largest unit', () => {
  const tokyoAddress = {
    street: '丸の内1-2-3',
    city: '千代田区',
    region: '東京都',
    postalCode: '100-0005',
    country: '',
  };

  expect(formatAddressLine(tokyoAddress, 'ja')).toBe('100-0005 東京都 千代田区 丸の内1-2-3');
});

test('leaves no separator for a missing component', () => {
  expect(formatAddressLine({ ...address, street: '', region: '', postalCode: '' }, 'en')).toBe(
    'Springfield, US',
  );
});
