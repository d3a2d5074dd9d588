import { formatFullName } from '@/lib/fullName';

test.each([
  ['a single name', { familyName: 'Sukarno' }, 'Sukarno'],
  ['a Chinese name', { givenName: '伟', familyName: '王' }, '王 伟'],
  ['a Korean name', { givenName: '민준', familyName: '김' }, '김 민준'],
  ['a name in kana', { givenName: 'さくら', familyName: '佐々木' }, '佐々木 さくら'],
  ['a romanized name', { givenName: 'Taro', familyName: 'Yamada' }, 'Taro Yamada'],
  ['a name in two scripts', { givenName: 'David', familyName: '王' }, 'David 王'],
  ['a title without a name', { prefix: 'Dr.', suffix: 'PhD' }, ''],
  ['a company without a name', { fullName: 'Northwind', company: 'Northwind' }, ''],
])('formats %s', (_, snapshot, expectedName) => {
  expect(formatFullName(snapshot)).toBe(expectedName);
});
