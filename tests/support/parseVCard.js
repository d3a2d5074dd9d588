import ICAL from 'ical.js';

// Sidecard escapes every value. By default, ical.js unescapes neither TEL, URL nor "\;" in text.
const { text } = ICAL.design.icalendar.value;
Object.assign(ICAL.design.vcard3.value, { text, uri: text, 'phone-number': text });

// ical.js misses a separator that follows an escaped backslash. NUL stands in for that escape
// during the parse, since no snapshot value contains it.
const BACKSLASH_PLACEHOLDER = '\0';

function restoreBackslashes(value) {
  return Array.isArray(value)
    ? value.map(restoreBackslashes)
    : value.replaceAll(BACKSLASH_PLACEHOLDER, '\\');
}

/** Parses `payload` with ical.js into `[name, value]` pairs, without VERSION. */
export function parseVCard(payload) {
  const [, properties] = ICAL.parse(payload.replaceAll('\\\\', BACKSLASH_PLACEHOLDER));
  return properties
    .filter(([name]) => name !== 'version')
    .map(([name, , , value]) => [name, restoreBackslashes(value)]);
}
