import { existsSync } from "node:fs";
import { join, sep } from "node:path";
import serveFiles from "@fastify/static";

const ROOT = join(import.meta.dirname, "../../dist");
const LOOPBACK_NAMES = new Set(["localhost", "127.0.0.1", "[::1]", "0.0.0.0"]);
// react-native-web fills one empty <style> element through the CSS object model.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export const SECURITY_HEADERS = {
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            styleSrc: ["'self'", EMPTY_STYLE],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            formAction: ["'none'"],
            frameAncestors: ["'none'"],
        },
    },
    strictTransportSecurity: { includeSubDomains: false },
};

export const isWebAppBuilt = () => existsSync(join(ROOT, "index.html"));

export const webApp = async (app, { settings }) => {
    const home = new URL(settings.publicUrl);
    app.register(serveFiles, {
        root: ROOT,
        index: false,
        suppressWarning: true,
        cacheControl: false,
        // Files under assets/ carry their content's hash in their name.
        setHeaders: (reply, path) =>
            reply.header(
                "cache-control",
                path.includes(`${sep}dist${sep}assets${sep}`)
                    ? "public, max-age=31536000, immutable"
                    : "no-cache",
            ),
    });

    for (const path of ["/", "/auth/callback", "/app/*"]) {
        app.get(path, async (request, reply) => {
            // Sign-in returns to PUBLIC_URL, where a page opened under another name left no state.
            // Behind a proxy that rewrites Host, the redirect would never end.
            const isProxied = "x-forwarded-for" in request.headers;
            if (!isProxied && LOOPBACK_NAMES.has(request.hostname) && request.host !== home.host) {
                return reply.redirect(home.origin + request.url);
            }
            if (isWebAppBuilt()) return reply.sendFile("index.html");
            return reply.code(503).send("The web app is not built. Run: npm run build:web");
        });
    }
};
