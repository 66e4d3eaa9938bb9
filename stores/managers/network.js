// Keeps the connection store told of whether the phone has a network.
import { onNetworkChange } from "../../device/network";
import { IS_DEMO } from "../../services/backend";
import { useConnectionStore } from "../api/connectionStore";

export function followNetwork() {
  return [
    onNetworkChange((isUp) =>
      useConnectionStore.setState({ isNetworkUp: isUp || IS_DEMO }),
    ),
  ];
}
