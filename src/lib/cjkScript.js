const CJK_LETTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

/** Returns whether `text` has a Chinese, Japanese or Korean letter. */
export function hasCjkLetter(text) {
  return CJK_LETTER.test(text);
}
