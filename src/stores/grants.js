import { createSession, fetchAuthConfig } from "../Api/auth.js";
import { createRequest } from "../Api/request.js";
import { BACKEND_URL } from "../Config/backend.js";
import { askForGrant, takeReturnedGrant } from "../Device/signInBrowser";

// Each way of getting a grant from Gumroad resolves with the backend's new session, or with null if there is none.

const publicRequest = () => createRequest({ baseUrl: BACKEND_URL });

const redeem = grant => grant && createSession(publicRequest(), grant);

export const askForSession = async () =>
    redeem(await askForGrant(await fetchAuthConfig(publicRequest())));

/**
 * For the grant that Gumroad has just sent a browser back with. It is redeemed as this module loads, so
 * the code is out of the address bar, and the import is under way, before any screen is drawn.
 */
export const returnedSession = (async () => redeem(takeReturnedGrant()))();
// Its failure is told once the app has started.
returnedSession.catch(() => {});
