import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// ZXing needs UTF-16, which the TextDecoder that Expo installs under Jest lacks.
globalThis.TextDecoder = TextDecoder;

// Without wasmBinary, the library downloads the module.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Decodes every QR code in `image`, which is a PNG buffer or RGBA pixel data. */
export function readQrCodes(image) {
  return readBarcodes(image, { formats: ['QRCode'], textMode: 'Plain' });
}
