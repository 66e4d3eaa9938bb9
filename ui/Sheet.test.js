import { render } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import Sheet from "./Sheet";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

test("a sheet that opens over a field being typed in puts the keyboard away, once", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const { rerender } = render(<Sheet title="Fern" />);
  rerender(<Sheet title="Fern" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
