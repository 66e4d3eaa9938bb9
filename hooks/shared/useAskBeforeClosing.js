import { useEffect } from "react";

import { askBeforeClosing } from "../../device/leaving";

export function useAskBeforeClosing(isEdited) {
  useEffect(() => (isEdited ? askBeforeClosing() : undefined), [isEdited]);
}
