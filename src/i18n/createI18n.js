// Hermes has no Intl.PluralRules, and without it i18next applies English plurals to every locale.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { Platform } from 'react-native';

import { CATALOGUES } from '@/i18n/catalogues';
import { applyPlatformWording } from '@/i18n/platformWording';

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation: applyPlatformWording(CATALOGUES[locale], Platform.OS) } },
    initAsync: false,
    // Text is never rendered as HTML, and escaping would garble names such as O'Brien.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
