import { LOCATION_TYPES, PHONE_TYPES } from '@/constants/labels';
import { CATALOGUES } from '@/i18n/catalogues';
import { formatAddressLine } from '@/lib/addressLine';

// expo-contacts reports standard labels as fixed English tokens, and custom labels as typed.
const LABEL_TOKENS = Object.keys(CATALOGUES.en.labels);
const APPLE_LABEL_CONSTANT = /^_\$!<(.*)>!\$_$/;

/** Returns the label that the system's contact card shows, such as "Work". */
export function getFieldLabel(t, { type, item }) {
  if (!item?.label) {
    return t(`fields.${type}`);
  }
  return LABEL_TOKENS.includes(item.label)
    ? t(`labels.${item.label}`)
    : item.label.replace(APPLE_LABEL_CONSTANT, '$1');
}

/** Returns one name for the type and the label, such as "Work email", or null if none exists. */
function findCombinedName(t, { type, item }) {
  if (LOCATION_TYPES.has(item?.label)) {
    return t(`fields.${type}`, { context: item.label });
  }
  return type === 'phone' && PHONE_TYPES.has(item.label) ? t(`labels.${item.label}`) : null;
}

/** Names the field without any text that the owner typed, for places where others can see it. */
export function getFieldTypeName(t, field) {
  return findCombinedName(t, field) ?? t(`fields.${field.type}`);
}

/** Like getFieldTypeName, but adds a label that the type name omits: "Phone (Studio)". */
export function getFieldFullName(t, field) {
  const type = getFieldTypeName(t, field);
  const isLabelOmitted = field.item?.label && !findCombinedName(t, field);
  return isLabelOmitted ? t('fields.withLabel', { type, label: getFieldLabel(t, field) }) : type;
}

export function getFieldValue({ type, value, item }, locale) {
  return type === 'address' ? formatAddressLine(item, locale) : (item?.value ?? value);
}

/** Joins the distinct `texts` with the locale's list separator. */
export function formatList(t, texts) {
  return [...new Set(texts)].join(t('common.listSeparator'));
}
