import { readQrCodes } from './readQrCodes';

const PIXELS_PER_MODULE = 3;
const QUIET_ZONE_MODULES = 4;

/** Rasterizes `matrix` and returns ZXing's result for it. */
export async function decodeMatrix(matrix) {
  const size = (matrix.length + 2 * QUIET_ZONE_MODULES) * PIXELS_PER_MODULE;
  const getModuleIndex = (pixel) => Math.floor(pixel / PIXELS_PER_MODULE) - QUIET_ZONE_MODULES;
  const data = new Uint8ClampedArray(size * size * 4).fill(255);
  for (let y = 0; y < size; y += 1) {
    for (let x = 0; x < size; x += 1) {
      if (matrix[getModuleIndex(y)]?.[getModuleIndex(x)]) {
        const offset = (y * size + x) * 4;
        data.fill(0, offset, offset + 3);
      }
    }
  }
  const [result] = await readQrCodes({ data, width: size, height: size });
  return result;
}
