const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CONTROLS_EXCEPT_LF = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f]/g;
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DIGITS = /(?![0-9])\p{Nd}/gu;
const PLUS_SIGNS = /[\u207a\u208a\u2795\ufe62\uff0b]/g;
const SPACES = /\p{Zs}/gu;
// U+30FC and U+FF70 are what the hyphen key types in a Japanese input method.
const HYPHENS = /[\p{Pd}\u2212\u30fc\uff70]/gu;

function replaceLoneSurrogates(text) {
  return text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'));
}

// Unicode encodes every set of decimal digits as ten consecutive code points, from zero to nine.
function convertDigitToAscii(digit) {
  const codePoint = digit.codePointAt(0);
  let firstCodePoint = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) {
    firstCodePoint -= 1;
  }
  return String((codePoint - firstCodePoint) % 10);
}

/** Cleans free text and keeps its joiners. Returns '' when `value` has no visible character. */
export function cleanText(value) {
  const text = replaceLoneSurrogates(value ?? '')
    .replace(LINE_BREAKS, '\n')
    .replace(/\t/g, ' ')
    .replace(CONTROLS_EXCEPT_LF, '')
    .trim();
  return text.replace(INVISIBLE_CHARACTERS, '').trim() === '' ? '' : text;
}

/** Cleans an email address or URL, which an invisible character would break. */
export function cleanIdentifier(value) {
  return cleanText(value).replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Maps digits, plus signs, spaces and hyphens to ASCII. Brackets, letters and pauses stay. */
export function cleanPhoneNumber(value) {
  return cleanIdentifier(value)
    .replace(NON_ASCII_DIGITS, convertDigitToAscii)
    .replace(PLUS_SIGNS, '+')
    .replace(SPACES, ' ')
    .replace(HYPHENS, '-');
}
