import NetInfo from "@react-native-community/netinfo";
import { BACKEND_URL } from "../Config/backend.js";

// Left to itself, NetInfo pings a Google host. The sync's own requests are the test of reach.
NetInfo.configure({ reachabilityUrl: `${BACKEND_URL}/health`, reachabilityShouldRun: () => false });

/** Calls back when the device gains or loses its connection. It is a cue to try, never a verdict. */
export const onConnectionChange = listener => {
    let last = null;
    return NetInfo.addEventListener(({ isConnected }) => {
        if (last !== null && isConnected !== null && isConnected !== last) listener();
        last = isConnected ?? last;
    });
};
