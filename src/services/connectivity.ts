import NetInfo from '@react-native-community/netinfo';

export function watchDeviceConnectivity(listener: (isOnline: boolean) => void): () => void {
  // NetInfo's reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
