import {
  selectIsOffline,
  useConnectionStore,
} from "../../stores/api/connectionStore";

export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}
