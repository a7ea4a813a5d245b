import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Models } from "@/packages/types/models";

/** Asks the system, and sends nothing to find out. */
export const watchConnection: Models["watchConnection"] = (listener) => {
  let needsFirstReport = true;
  function report({ isInternetReachable }: NetworkState): void {
    needsFirstReport = false;
    listener(isInternetReachable === true);
  }

  const subscription = addNetworkStateListener(report);
  void getNetworkStateAsync().then((state) => needsFirstReport && report(state));
  return () => {
    needsFirstReport = false;
    subscription.remove();
  };
};
