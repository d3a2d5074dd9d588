import { cleanIdentifier, cleanPhoneNumber, cleanText } from '@/lib/cleanText';

test.each([
  ['trims spaces', '\u3000 Ana\u00a0', 'Ana'],
  ['normalizes line breaks', 'a\r\nb\rc\u2028d\u0085e', 'a\nb\nc\nd\ne'],
  ['removes control characters', 'A\u0000n\u001ba\u007f', 'Ana'],
  ['keeps words apart at a tab', 'Ana\tLuz', 'Ana Luz'],
  ['replaces lone surrogates', 'a\udc00b\ud83d', 'a\ufffdb\ufffd'],
  ['keeps surrogate pairs', '𠮷田', '𠮷田'],
  ['keeps joiners', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['keeps decomposed letters', 'Jose\u0301', 'Jose\u0301'],
  ['treats invisible text as blank', '\u200b \u3164', ''],
  ['treats null as blank', null, ''],
])('cleanText %s', (_, value, expectedText) => {
  expect(cleanText(value)).toBe(expectedText);
});

test('cleanIdentifier removes invisible characters and the spaces that they hid', () => {
  expect(cleanIdentifier('\u200e ana\u200b@exam\u00adple.test')).toBe('ana@example.test');
});

test.each([
  ['full-width forms', '＋８１　９０－５５５０', '+81 90-5550'],
  ['Arabic-Indic digits', '+٩٧١ ٥٠', '+971 50'],
  ['Persian digits', '۰۹۱۲', '0912'],
  ['Devanagari digits', '९८७०', '9870'],
  ['digits from adjacent mathematical sets', '𝟗𝟘𝟙', '901'],
  ['typographic hyphens and spaces', '555\u20110100\u202f1\u20132', '555-0100 1-2'],
  ['the Japanese prolonged sound mark', '03ー5550', '03-5550'],
  ['brackets, letters and pauses', '(555) CALL-ANA,12;3#', '(555) CALL-ANA,12;3#'],
])('cleanPhoneNumber handles %s', (_, value, expectedNumber) => {
  expect(cleanPhoneNumber(value)).toBe(expectedNumber);
});
