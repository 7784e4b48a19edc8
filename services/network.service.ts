import NetInfo from "@react-native-community/netinfo";

// By default NetInfo probes a Google host. The app talks to its own backend only.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that the request itself decides. */
export async function isOnline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

export function watchConnection(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
