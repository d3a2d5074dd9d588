import de from '@/i18n/locales/de.json';
import enGB from '@/i18n/locales/en-GB.json';
import en from '@/i18n/locales/en.json';
import esMX from '@/i18n/locales/es-MX.json';
import es from '@/i18n/locales/es.json';
import fr from '@/i18n/locales/fr.json';
import it from '@/i18n/locales/it.json';
import ja from '@/i18n/locales/ja.json';
import ko from '@/i18n/locales/ko.json';
import nl from '@/i18n/locales/nl.json';
import ptBR from '@/i18n/locales/pt-BR.json';
import zhHans from '@/i18n/locales/zh-Hans.json';

// Keyed by BCP 47 tag. Each catalogue must be complete, since no locale falls back to another.
export const CATALOGUES = {
  en,
  'en-GB': enGB,
  de,
  es,
  'es-MX': esMX,
  fr,
  it,
  nl,
  'pt-BR': ptBR,
  ja,
  ko,
  'zh-Hans': zhHans,
};
