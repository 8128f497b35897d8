const CALLBACK_PATH = "/auth/callback";
const ATTEMPT_KEY = "sales-dashboard.sign-in";

const base64Url = bytes =>
    btoa(String.fromCharCode(...new Uint8Array(bytes)))
        .replace(/\+/g, "-")
        .replace(/\//g, "_")
        .replace(/=/g, "");

const randomText = () => base64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Leaves for Gumroad's consent page. Resolves, with null, only if the seller comes back without answering. */
export const askForGrant = async ({ authorizationUrl, clientId, scope }) => {
    const attempt = {
        state: randomText(),
        codeVerifier: randomText(),
        redirectUri: location.origin + CALLBACK_PATH,
    };
    sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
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
    return new Promise(resolve =>
        addEventListener("pageshow", () => resolve(null), { once: true }),
    );
};

/** The grant that Gumroad has just sent this tab back with, or null. Throws on a refusal or a forgery. */
export const takeReturnedGrant = () => {
    if (location.pathname !== CALLBACK_PATH) return null;
    const answer = new URLSearchParams(location.search);
    const { state, ...attempt } = JSON.parse(sessionStorage.getItem(ATTEMPT_KEY) ?? "{}");
    sessionStorage.removeItem(ATTEMPT_KEY);
    history.replaceState(null, "", "/");
    if (answer.get("state") !== state || !answer.get("code")) {
        throw Object.assign(new Error("Gumroad gave no grant for this attempt."), {
            kind: "refused",
        });
    }
    return { code: answer.get("code"), ...attempt };
};
