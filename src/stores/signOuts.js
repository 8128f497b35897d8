import { parseJsonListOf } from "../../common/json.js";
import { hasFields, isAbsentOr, isText } from "../../common/shapes.js";
import { deleteSession } from "../Api/auth.js";
import { unregisterPush } from "../Api/push.js";
import { createRequest } from "../Api/request.js";
import { BACKEND_URL } from "../Config/backend.js";
import { readSecret, removeSecret, writeSecret } from "../Device/keychain";
import { exclusive } from "../Device/storage.js";

// Tokens that have been signed out on the device, kept only until the backend has heard.
const ENTRY = "signed-out";

const isSignOut = hasFields({ token: isText, pushToken: isAbsentOr(isText) });

const readUntold = async () => parseJsonListOf(isSignOut, await readSecret(ENTRY));

const updateUntold = change =>
    exclusive(ENTRY, async () => {
        const untold = change(await readUntold());
        await (untold.length > 0
            ? writeSecret(ENTRY, JSON.stringify(untold))
            : removeSecret(ENTRY));
    });

const send = async ({ token, pushToken }) => {
    const request = createRequest({ baseUrl: BACKEND_URL, token });
    try {
        if (pushToken) await unregisterPush(request, pushToken);
        await deleteSession(request);
    } catch (error) {
        if (error.kind !== "sessionEnded") throw error;
    }
};

/** A sign-out that cannot be queued gets its one try at once. */
export const queueSignOut = signOut =>
    updateUntold(untold => [...untold, signOut]).catch(() => send(signOut));

/** Never rejects. What does not land stays queued for the next call. */
export const sendSignOuts = async () => {
    try {
        for (const signOut of await readUntold()) {
            await send(signOut);
            await updateUntold(untold => untold.filter(({ token }) => token !== signOut.token));
        }
    } catch {
        return;
    }
};
