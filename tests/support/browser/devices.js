const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function defineDevice(width, height, insets, hinge = 'none') {
  return { width, height, insets: { ...NO_INSETS, ...insets }, hinge };
}

export const DEVICES = {
  smallPhone: defineDevice(320, 568, { top: 20 }),
  phone: defineDevice(390, 844, { top: 47, bottom: 34 }),
  landscapePhone: defineDevice(844, 390, { left: 47, right: 47, bottom: 21 }),
  tablet: defineDevice(820, 1180, { top: 24, bottom: 20 }),
  verticalHinge: defineDevice(951, 669, { top: 24, bottom: 20 }, 'vertical'),
  horizontalHinge: defineDevice(390, 930, { top: 40, bottom: 24 }, 'horizontal'),
};
