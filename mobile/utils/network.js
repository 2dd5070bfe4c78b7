import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo polls a Google host. Whether our own server is in reach is what the socket says.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(hasNetwork)` when the device gains or loses its network, until the result is called. */
export function onNetworkChange(listener) {
    let hadNetwork;
    return NetInfo.addEventListener(({ isConnected }) => {
        const hasNetwork = isConnected !== false;
        if (hadNetwork !== undefined && hasNetwork !== hadNetwork) listener(hasNetwork);
        hadNetwork = hasNetwork;
    });
}
