import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

// On iOS the first listener would start a reachability request to Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener` when the phone goes from disconnected to connected.
   *
   * @returns {() => void} unsubscribe
   */
  onReconnect: listener => {
    let wasDisconnected = false;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      // Reported as not connected, until the system's first update.
      if (type === NetInfoStateType.unknown) {
        return;
      }
      const hasReconnected = wasDisconnected && isConnected;
      wasDisconnected = !isConnected;
      if (hasReconnected) {
        listener();
      }
    });
  },
};
