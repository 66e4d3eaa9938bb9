export const TEXT_SIZES = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 20,
  title: 24,
};

export const PIXEL_FONT = "PixelifySans_600SemiBold";
