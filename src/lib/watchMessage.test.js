import { PROFILE_KINDS } from '@/constants/profiles';
import { encodeQrMatrix } from '@/lib/qrMatrix';
import { countUtf8Bytes } from '@/lib/utf8';
import { buildCodesMessage, packMatrix } from '@/lib/watchMessage';

import fixtures from '../../tests/fixtures/watchMessages.json';
import { TIMESTAMP } from '../../tests/support/builders';

function encodeCodes(codes) {
  return codes.map((code) => ({ ...code, matrix: encodeQrMatrix(code.payload) }));
}

test('packs row-major, most significant bit first', () => {
  const matrix = [
    [1, 0, 0],
    [0, 0, 0],
    [0, 1, 1],
  ];

  expect(packMatrix(matrix)).toEqual({ moduleCount: 3, bitsBase64: 'gYA=' });
});

describe.each(fixtures.valid)('the watch fixture $name', ({ message, storeUrl, expectedRows }) => {
  const codes = encodeCodes(message.codes);
  const shareMatrix = storeUrl ? encodeQrMatrix(storeUrl) : null;

  test('is the message that the phone builds', () => {
    expect(buildCodesMessage({ sentAt: message.sentAt, codes, shareMatrix })).toStrictEqual(
      message,
    );
  });

  test('expects the matrices that the phone draws', () => {
    const formatRows = (matrix) => matrix?.map((row) => row.join(''));
    const codeEntries = codes.map((code) => [code.profileKind, formatRows(code.matrix)]);

    expect({ ...Object.fromEntries(codeEntries), share: formatRows(shareMatrix) }).toEqual(
      expectedRows,
    );
  });
});

test('fits three 2,300-byte codes in 32 KB, even when JSON escapes every byte', () => {
  const codes = encodeCodes(
    PROFILE_KINDS.map((profileKind) => ({ profileKind, payload: '"'.repeat(2300) })),
  );

  const message = buildCodesMessage({
    sentAt: TIMESTAMP,
    codes,
    shareMatrix: encodeQrMatrix('https://example.test'),
  });

  expect(countUtf8Bytes(JSON.stringify(message))).toBeLessThan(32_000);
});
