import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo probes a third party's host. Our own socket says whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
