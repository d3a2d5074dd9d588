import { DEFAULT_LOCALE } from '@/constants/locales';

const SINGLE_CATALOGUE_LOCALES = new Map([
  ['de', 'de'],
  ['fr', 'fr'],
  ['it', 'it'],
  ['ja', 'ja'],
  ['ko', 'ko'],
  ['nl', 'nl'],
  ['pt', 'pt-BR'],
]);

const BRITISH_ENGLISH_REGION = /-(GB|IE|AU|NZ|IN|ZA|SG|HK|MT|001|150)\b/;
const AMERICAN_SPANISH_REGION =
  /-(419|AR|BO|CL|CO|CR|CU|DO|EC|GT|HN|MX|NI|PA|PE|PR|PY|SV|US|UY|VE)\b/;
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)\b/;

function findLocale(languageTag) {
  const [language] = languageTag.split('-');
  switch (language) {
    case 'en':
      return BRITISH_ENGLISH_REGION.test(languageTag) ? 'en-GB' : 'en';
    case 'es':
      return AMERICAN_SPANISH_REGION.test(languageTag) ? 'es-MX' : 'es';
    case 'zh':
      return TRADITIONAL_CHINESE.test(languageTag) ? undefined : 'zh-Hans';
    default:
      return SINGLE_CATALOGUE_LOCALES.get(language);
  }
}

/** Returns the catalogue for the first supported BCP 47 tag in `languageTags`. */
export function resolveLocale(languageTags) {
  return languageTags.map(findLocale).find(Boolean) ?? DEFAULT_LOCALE;
}
