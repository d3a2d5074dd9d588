import { fromByteArray } from 'base64-js';

/** Packs `matrix` row-major, most significant bit first, with no padding between rows. */
export function packMatrix(matrix) {
  const moduleCount = matrix.length;
  const bytes = new Uint8Array(Math.ceil((moduleCount * moduleCount) / 8));
  let bitIndex = 0;
  for (const row of matrix) {
    for (let x = 0; x < moduleCount; x += 1) {
      bytes[bitIndex >> 3] |= row[x] << (7 - (bitIndex % 8));
      bitIndex += 1;
    }
  }
  return { moduleCount, bitsBase64: fromByteArray(bytes) };
}

/** Builds the phone-to-watch message. `shareMatrix` is null when there is no store address. */
export function buildCodesMessage({ sentAt, codes, shareMatrix }) {
  return {
    type: 'codes',
    sentAt,
    codes: codes.map(({ profileKind, payload, matrix }) => ({
      profileKind,
      payload,
      matrix: packMatrix(matrix),
    })),
    ...(shareMatrix && { shareMatrix: packMatrix(shareMatrix) }),
  };
}
