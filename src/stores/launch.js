import { KeychainIsLocked } from "../Device/keychain";
import { onConnectionChange } from "../Device/network";
import { watchEntitlement } from "./entitlement.js";
import { returnedSession } from "./grants.js";
import { offerSignIn, restoreSession, signInWith, watchSession } from "./session.js";
import { sendSignOuts } from "./signOuts.js";

const RETRY_START_MS = 2000;
const MOST_FAILURES = 3;
const RESEND_SIGN_OUTS_MS = 60_000;

/** Starts all that runs for as long as the app does. Returns the function that stops it. */
export const launch = () => {
    let retry;
    let failures = 0;

    const start = async () => {
        try {
            await restoreSession();
        } catch (error) {
            if (error instanceof KeychainIsLocked || ++failures < MOST_FAILURES) {
                retry = setTimeout(start, RETRY_START_MS);
                return;
            }
            offerSignIn();
        }
        await signInWith(() => returnedSession);
        await sendSignOuts();
    };
    start();
    const resending = setInterval(sendSignOuts, RESEND_SIGN_OUTS_MS);
    const stops = [watchEntitlement(), onConnectionChange(sendSignOuts), watchSession()];
    return () => {
        clearTimeout(retry);
        clearInterval(resending);
        for (const stop of stops) stop();
    };
};
