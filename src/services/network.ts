import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

/**
 * False only where the device is sure. `isInternetReachable` is not asked, since Android judges it
 * by a server of its own, which some working networks block.
 */
export async function isOnline(): Promise<boolean> {
  const { isConnected, type } = await getNetworkStateAsync();
  return isConnected !== false || type === NetworkStateType.UNKNOWN;
}
