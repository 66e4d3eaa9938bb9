import { useIsOffline } from "../../../hooks/shared/useIsOffline";
import { OFFLINE_MESSAGE } from "../../../stores/api/connectionStore";
import Strip from "../../../ui/Strip";

export default function OfflineNotice() {
  return useIsOffline() ? (
    <Strip icon="cloud-offline">{OFFLINE_MESSAGE}</Strip>
  ) : null;
}
