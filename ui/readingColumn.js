import { READING_WIDTH } from "../constants/spacing";

/** The style that keeps content to a readable width, in the middle of a wide parent. */
export const READING_COLUMN = {
  alignSelf: "center",
  maxWidth: READING_WIDTH,
  width: "100%",
};
