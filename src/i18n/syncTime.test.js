import { createI18n } from '@/i18n/createI18n';
import { formatSyncTime } from '@/i18n/syncTime';

const now = new Date('2027-01-01T12:00');

test.each([
  ['en', false, '2027-01-01T09:12', 'Today, 9:12 AM'],
  ['en', true, '2026-12-31T21:05', 'Yesterday, 21:05'],
  ['de', true, '2026-12-24T18:30', '24. Dez. 2026, 18:30'],
  ['ja', true, '2026-12-24T18:30', '2026年12月24日 18:30'],
])(
  'formats for %s, uses24hourClock %s, the time %s',
  (locale, uses24hourClock, time, expectedText) => {
    const text = formatSyncTime(createI18n(locale).t, time, { locale, uses24hourClock, now });

    // ICU versions differ in the space that they put before "AM".
    expect(text.replace(/\s/g, ' ')).toBe(expectedText);
  },
);
