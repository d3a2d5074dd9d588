import QRCode from 'react-native-qrcode-svg';

export const QUIET_ZONE_MODULES = 4;

// Rows are stroked along their centre line, so two units per module keep every coordinate an
// integer. The path depends only on `matrix`; `size` scales it through the viewBox.
const UNITS_PER_MODULE = 2;

/** Draws `matrix` black on white, with its quiet zone. `size` is in points or a percentage. */
export function MatrixImage({ matrix, size }) {
  return (
    <QRCode
      matrix={matrix}
      size={matrix.length * UNITS_PER_MODULE}
      quietZone={QUIET_ZONE_MODULES * UNITS_PER_MODULE}
      displaySize={size}
    />
  );
}
