import { applyPlatformWording } from '@/i18n/platformWording';

const catalogue = { common: { settings: 'Réglages', settings_android: 'Paramètres' } };

test.each([
  ['ios', 'Réglages'],
  ['android', 'Paramètres'],
])('uses the %s wording', (platform, expectedText) => {
  expect(applyPlatformWording(catalogue, platform).common.settings).toBe(expectedText);
});
