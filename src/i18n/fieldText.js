import { CATALOGUES } from '@/i18n/catalogues';
import { formatAddressLine } from '@/lib/addressLine';

// expo-contacts reports standard labels as fixed English tokens, and custom labels as typed.
const LABEL_TOKENS = new Set(Object.keys(CATALOGUES.en.labels));
const LOCATION_TOKENS = new Set(['home', 'work']);
// These tokens say nothing about the type of the field that they label.
const GENERIC_TOKENS = new Set(['other', 'school', 'main', 'iCloud', 'homepage', 'profile']);
const APPLE_LABEL_CONSTANT = /^_\$!<(.*)>!\$_$/;

/** Returns the label that the system's contact card shows, such as "Work". */
export function getFieldLabel(t, { type, item }) {
  if (!item?.label) {
    return t(`fields.${type}`);
  }
  return LABEL_TOKENS.has(item.label)
    ? t(`labels.${item.label}`)
    : item.label.replace(APPLE_LABEL_CONSTANT, '$1');
}

/** Returns a name such as "Work email". It holds no typed text, since others see it on screen. */
export function getFieldTypeName(t, { type, item }) {
  const label = item?.label;
  if (LOCATION_TOKENS.has(label)) {
    return t(`fields.${type}`, { context: label });
  }
  return LABEL_TOKENS.has(label) && !GENERIC_TOKENS.has(label)
    ? t(`labels.${label}`)
    : t(`fields.${type}`);
}

/** Like getFieldTypeName, but adds a label that the type name omits: "Phone (Studio)". */
export function getFieldFullName(t, field) {
  const label = field.item?.label;
  const isLabelOmitted = label && (GENERIC_TOKENS.has(label) || !LABEL_TOKENS.has(label));
  const type = getFieldTypeName(t, field);
  return isLabelOmitted ? t('fields.withLabel', { type, label: getFieldLabel(t, field) }) : type;
}

export function getFieldValue({ type, value, item }, locale) {
  return type === 'address' ? formatAddressLine(item, locale) : (item?.value ?? value);
}

/** Joins the distinct `texts` with the locale's list separator. */
export function formatList(t, texts) {
  return [...new Set(texts)].join(t('common.listSeparator'));
}
