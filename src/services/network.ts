import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';

/**
 * False only where the device is sure. `isInternetReachable` is not asked, since Android judges it
 * by a server of its own, which some working networks block.
 */
export async function isOnline(): Promise<boolean> {
  const { isConnected, type } = await getNetworkStateAsync();
  return isConnected !== false || type === NetworkStateType.UNKNOWN;
}

/** Calls back when the user returns to the app or the network does. Returns the way to stop. */
export function onReturnOrReconnect(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
