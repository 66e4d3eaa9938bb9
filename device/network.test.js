import NetInfo from "@react-native-community/netinfo";

import { onNetworkChange } from "./network";

test("it tells the kind of network, and takes an unknown one to be up", () => {
  const listener = jest.fn();
  onNetworkChange(listener);
  const [tell] = NetInfo.addEventListener.mock.lastCall;
  // With its polling off, iOS always says that the internet can't be reached.
  tell({ type: "wifi", isConnected: true, isInternetReachable: false });
  tell({ type: "unknown", isConnected: null });
  tell({ type: "none", isConnected: false });
  expect(listener.mock.calls).toEqual([
    [true, "wifi"],
    [true, "unknown"],
    [false, "none"],
  ]);
});
