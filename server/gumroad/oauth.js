import { z } from "zod";
import { expect, id, optionalText } from "./replies.js";

export const SCOPE = "view_sales";

const userRow = z.object({
    user_id: id,
    id: optionalText,
    name: optionalText,
    display_name: optionalText,
    email: optionalText,
});

const credentials = ({ clientId, clientSecret }) => ({
    client_id: clientId,
    client_secret: clientSecret,
});

export const authorizationUrlOf = ({ gumroadUrl }) => `${gumroadUrl}/oauth/authorize`;

export const exchangeCode = async (send, settings, { code, codeVerifier, redirectUri }) => {
    const { json } = await send({
        method: "POST",
        path: "/oauth/token",
        form: {
            grant_type: "authorization_code",
            code,
            code_verifier: codeVerifier,
            redirect_uri: redirectUri,
            ...credentials(settings),
        },
    });
    return expect(z.string().regex(/^[!-~]+$/), json.access_token, "token");
};

export const revokeToken = (send, settings, token) =>
    send({ method: "POST", path: "/oauth/revoke", form: { token, ...credentials(settings) } });

/** `buyerId` is the id under which the seller's own test purchases appear. */
export const getSeller = async send => {
    const user = expect(userRow, (await send({ path: "/v2/user" })).json.user, "account");
    return {
        gumroadId: user.user_id,
        buyerId: user.id,
        email: user.email?.toLowerCase(),
        name: user.name ?? user.display_name ?? user.email ?? "Seller",
    };
};
