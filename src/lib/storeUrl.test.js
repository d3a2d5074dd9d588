import { getStoreUrl } from '@/lib/storeUrl';

test.each([
  [
    'android',
    { android: { package: 'test.example' } },
    'https://play.google.com/store/apps/details?id=test.example',
  ],
  ['ios', { extra: { appStoreId: '123' } }, 'https://apps.apple.com/app/id123'],
  ['ios', { extra: {} }, null],
])('on %s, turns the config %j into %s', (platform, appConfig, expectedUrl) => {
  expect(getStoreUrl(platform, appConfig)).toBe(expectedUrl);
});
