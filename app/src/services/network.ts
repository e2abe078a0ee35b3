import NetInfo from '@react-native-community/netinfo';

// Left on, the library would poll a third party's address to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
