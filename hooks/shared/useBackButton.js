import { useEffect } from "react";

import { onBackButton } from "../../device/backButton";

export function useBackButton(listener) {
  useEffect(() => onBackButton(listener), [listener]);
}
