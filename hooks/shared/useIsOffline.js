import {
  selectIsOffline,
  useConnectionStore,
} from "../../stores/online/connectionStore";

export function useIsOffline() {
  return useConnectionStore(selectIsOffline);
}
