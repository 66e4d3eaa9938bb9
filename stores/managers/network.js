// Keeps the connection store told of whether the phone has a network, and of which kind.
import { onNetworkChange } from "../../device/network";
import { IS_DEMO } from "../../services/backend";
import { useConnectionStore } from "../api/connectionStore";

export function followNetwork() {
  return [
    onNetworkChange((isUp, networkKind = null) =>
      useConnectionStore.setState({
        isNetworkUp: isUp || IS_DEMO,
        networkKind,
      }),
    ),
  ];
}
