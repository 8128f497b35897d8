import { authorize } from "react-native-app-auth";
import appJson from "../../app.json";

// The library gives a cancel no code of its own, so it is told by each platform's message.
const isCancel = ({ message }) => /error -3\b|User cancelled flow/.test(message);

/**
 * Shows Gumroad's consent page in the system's browser session, which makes and checks `state`
 * and PKCE. Resolves with the grant, or with null on a cancel.
 */
export const askForGrant = async ({ authorizationUrl, clientId, scope }) => {
    const redirectUri = appJson.phoneRedirectUri;
    try {
        const { authorizationCode, codeVerifier } = await authorize({
            clientId,
            redirectUrl: redirectUri,
            scopes: [scope],
            // A token endpoint is required, but never called: the backend redeems the code.
            serviceConfiguration: {
                authorizationEndpoint: authorizationUrl,
                tokenEndpoint: authorizationUrl,
            },
            skipCodeExchange: true,
            usePKCE: true,
            useNonce: false,
        });
        return { code: authorizationCode, codeVerifier, redirectUri };
    } catch (error) {
        if (isCancel(error)) return null;
        throw Object.assign(error, {
            kind: error.code === "browser_not_found" ? "noBrowser" : "refused",
        });
    }
};

/** A phone gets its grant from `askForGrant`, never at launch. */
export const takeReturnedGrant = () => null;
