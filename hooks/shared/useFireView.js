import { makeMutable } from "react-native-reanimated";

import { fireViewIn } from "../../utils/fireView";
import { useStage } from "../SceneScreen/useStage";

// Below any window, until the sheet first says where it is.
const sheetTop = makeMutable(Number.MAX_SAFE_INTEGER);

/** What fireViewIn gives for this window, with `sheetTop`, the sheet's edge as it slides. */
export function useFireView() {
  const view = fireViewIn(useStage());
  return view && { ...view, sheetTop };
}
