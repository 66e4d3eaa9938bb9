export const SPACING = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  large: 16,
  section: 24,
  wide: 32,
};

export const TOUCH_TARGET = 44;
export const CHIP_HEIGHT = 30;
export const READING_WIDTH = 560;
