import { encodeQrMatrix } from '@/lib/qrMatrix';

import { decodeMatrix } from '../../tests/support/decodeMatrix';

test.each([
  ['10 bytes', 'M', 'a'.repeat(10)],
  ['1,500 bytes', 'M', 'a'.repeat(1500)],
  ['1,501 bytes', 'L', 'a'.repeat(1501)],
  ['2,300 bytes', 'L', 'a'.repeat(2300)],
  ['1,500 bytes of two-byte letters', 'M', 'é'.repeat(750)],
  ['1,501 bytes of two-byte letters', 'L', `${'é'.repeat(750)}a`],
])('encodes %s at level %s', async (_, ecLevel, payload) => {
  expect(await decodeMatrix(encodeQrMatrix(payload))).toMatchObject({ ecLevel, text: payload });
});

test.each([
  ['ASCII', 'a'.repeat(2301)],
  ['three-byte letters', '山'.repeat(767)],
])('refuses 2,301 bytes of %s', (_, payload) => {
  expect(() => encodeQrMatrix(payload)).toThrow('payload has 2301 bytes; the limit is 2300');
});

test.each([
  ['Jose', false],
  ['José', true],
])('encodes %j with hasECI %s', async (text, hasECI) => {
  expect(await decodeMatrix(encodeQrMatrix(text))).toMatchObject({ text, hasECI });
});

// Each byte count is the capacity of a version, so an overestimated minVersion fails here first.
test.each([
  [14, 21],
  [213, 57],
  [1452, 141],
  [2188, 153],
])('uses the smallest version for %i bytes, which is %i modules wide', (byteCount, moduleCount) => {
  expect(encodeQrMatrix('a'.repeat(byteCount))).toHaveLength(moduleCount);
});

test('starts at the finder pattern, without a quiet zone', () => {
  expect(encodeQrMatrix('a')[0].slice(0, 8)).toEqual([1, 1, 1, 1, 1, 1, 1, 0]);
});
