import { z } from "zod";
import { authorizationUrlOf, SCOPE } from "../gumroad/oauth.js";

// Many sellers can share an address, and each try spends the rate limit that all sellers share.
const SIGN_INS_PER_MINUTE = 300;

export const signInRoutes = async (app, { accounts, settings }) => {
    app.get("/auth/config", async () => ({
        authorizationUrl: authorizationUrlOf(settings),
        clientId: settings.clientId,
        scope: SCOPE,
        redirectUris: settings.redirectUris,
    }));

    const grant = z.object({
        code: z.string().min(1).max(512),
        codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, "not a PKCE verifier"),
        redirectUri: z.enum(settings.redirectUris, "not one of this server's redirects"),
    });
    app.post(
        "/auth/session",
        { schema: { body: grant }, config: { rateLimit: { max: SIGN_INS_PER_MINUTE } } },
        request =>
            accounts.signIn(request.body).catch(error => {
                app.log.warn(
                    { seller: error.seller, client: request.ip },
                    `Sign-in refused: ${error.message}`,
                );
                throw error;
            }),
    );
};
