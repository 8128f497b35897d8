import { createHash, randomBytes } from "node:crypto";
import { consentPage, problemPage } from "./pages.js";

const CODE_LIFE_MS = 10 * 60_000;

const randomToken = () => randomBytes(32).toString("base64url");

/** The codes and tokens that sellers have granted to the one registered application. */
export class Grants {
    application = {
        clientId: "sandbox-client-id",
        clientSecret: "sandbox-client-secret",
        redirectUris: [],
    };
    shopsByToken = new Map();
    #codes = new Map();

    tokensOf(shop) {
        return [...this.shopsByToken].filter(([, owner]) => owner === shop).map(([token]) => token);
    }

    issueCode(shop, { redirect_uri, code_challenge }) {
        const code = randomToken();
        this.#codes.set(code, { shop, redirect_uri, code_challenge, issuedAt: Date.now() });
        return code;
    }

    /** Answers with a token, or with the OAuth error. */
    redeem({ code, redirect_uri, code_verifier }) {
        const grant = this.#codes.get(code);
        if (!redirect_uri || (grant?.code_challenge && !code_verifier)) {
            return { error: "invalid_request" };
        }
        const challenge =
            code_verifier && createHash("sha256").update(code_verifier).digest("base64url");
        const isValid =
            grant?.redirect_uri === redirect_uri &&
            grant.code_challenge === challenge &&
            Date.now() - grant.issuedAt < CODE_LIFE_MS;
        if (!isValid) return { error: "invalid_grant" };
        this.#codes.delete(code);
        const token = randomToken();
        this.shopsByToken.set(token, grant.shop);
        return { token };
    }
}

export const oauthRoutes = async (app, { grants, shops }) => {
    const { application } = grants;
    const isOurClient = ({ client_id, client_secret = application.clientSecret } = {}) =>
        client_id === application.clientId && client_secret === application.clientSecret;

    const refuseBadRequest = async ({ query }, reply) => {
        const isValid =
            isOurClient(query) &&
            application.redirectUris.includes(query.redirect_uri) &&
            query.response_type === "code" &&
            query.scope === "view_sales" &&
            (!query.code_challenge || query.code_challenge_method === "S256");
        if (!isValid) return reply.code(400).type("text/html").send(problemPage());
    };

    app.get("/authorize", { preHandler: refuseBadRequest }, async (request, reply) =>
        reply.type("text/html").send(consentPage(shops)),
    );

    app.post("/authorize", { preHandler: refuseBadRequest }, async ({ query, body }, reply) => {
        const shop = shops.find(({ key }) => key === body?.shop);
        const answer = new URLSearchParams(
            shop && body.decision === "approve"
                ? { code: grants.issueCode(shop, query) }
                : { error: "access_denied", error_description: "The request was denied." },
        );
        if (query.state) answer.set("state", query.state);
        return reply.redirect(`${query.redirect_uri}?${answer}`);
    });

    app.post("/token", async ({ body }, reply) => {
        if (!isOurClient(body)) return reply.code(401).send({ error: "invalid_client" });
        const { token, error } = grants.redeem(body);
        if (error) {
            return reply.code(400).send({ error, error_description: "The grant is invalid." });
        }
        return {
            access_token: token,
            token_type: "Bearer",
            refresh_token: randomToken(),
            scope: "view_sales",
            created_at: Math.floor(Date.now() / 1000),
        };
    });

    app.post("/revoke", async ({ body }, reply) => {
        if (!isOurClient(body)) return reply.code(403).send({ error: "unauthorized_client" });
        grants.shopsByToken.delete(body.token);
        return {};
    });
};
