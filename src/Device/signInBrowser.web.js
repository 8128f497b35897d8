import { parseJsonListOf } from "../../common/json.js";
import { hasFields, isText } from "../../common/shapes.js";

const CALLBACK_PATH = "/auth/callback";
// Not in the tab's own storage, as consent can be given in another window.
const ATTEMPTS_KEY = "sales-dashboard.sign-ins";
const ATTEMPT_LIFE_MS = 60 * 60_000;
const LEAVING_MS = 2000;

const isAttempt = hasFields({ state: isText, startedAt: Number.isFinite });

const readAttempts = () =>
    parseJsonListOf(isAttempt, localStorage.getItem(ATTEMPTS_KEY)).filter(
        ({ startedAt }) => Date.now() - startedAt < ATTEMPT_LIFE_MS,
    );

const writeAttempts = attempts => localStorage.setItem(ATTEMPTS_KEY, JSON.stringify(attempts));

const base64Url = bytes =>
    btoa(String.fromCharCode(...new Uint8Array(bytes)))
        .replace(/\+/g, "-")
        .replace(/\//g, "_")
        .replace(/=/g, "");

const randomText = () => base64Url(crypto.getRandomValues(new Uint8Array(32)));

/**
 * Leaves for Gumroad's consent page. A page is not told when that trip is stopped, so if it is still
 * running a moment later this resolves with null, as for a cancel. The attempt stays good.
 */
export const askForGrant = async ({ authorizationUrl, clientId, scope }) => {
    const attempt = {
        state: randomText(),
        codeVerifier: randomText(),
        redirectUri: location.origin + CALLBACK_PATH,
        // The seller may have opened a link while signed out.
        returnTo: location.href,
        startedAt: Date.now(),
    };
    writeAttempts([...readAttempts(), attempt]);
    const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: attempt.redirectUri,
        response_type: "code",
        scope,
        state: attempt.state,
        code_challenge: base64Url(
            await crypto.subtle.digest("SHA-256", new TextEncoder().encode(attempt.codeVerifier)),
        ),
        code_challenge_method: "S256",
    });
    location.assign(`${authorizationUrl}?${query}`);
    return new Promise(resolve => setTimeout(resolve, LEAVING_MS, null));
};

/** The grant that Gumroad has just sent this tab back with, or null. Throws on a refusal or a forgery. */
export const takeReturnedGrant = () => {
    if (location.pathname !== CALLBACK_PATH) return null;
    const answer = new URLSearchParams(location.search);
    const attempt = readAttempts().find(({ state }) => state === answer.get("state"));
    history.replaceState(null, "", attempt?.returnTo ?? "/");
    // An attempt outlasts a denial, as the seller can go back and approve.
    if (!attempt || !answer.get("code")) {
        throw Object.assign(new Error("Gumroad gave no grant for this attempt."), {
            kind: "refused",
        });
    }
    localStorage.removeItem(ATTEMPTS_KEY);
    const { codeVerifier, redirectUri } = attempt;
    return { code: answer.get("code"), codeVerifier, redirectUri };
};
