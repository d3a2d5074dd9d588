import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { resolveLocale } from '@/lib/resolveLocale';

/** Follows the device's language list, also when it changes while the app runs. */
export function LocaleProvider({ children }) {
  const locale = resolveLocale(useLocales().map(({ languageTag }) => languageTag));
  const i18n = useMemo(() => createI18n(locale), [locale]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
