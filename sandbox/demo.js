import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startBackend } from "../server/backend.js";
import { settingsFrom } from "../server/settings.js";
import { largeShop, newShop, smallShop } from "./sampleShops.js";
import { REAL_PACE, startSandbox } from "./server.js";

const RENEW_EVERY_MS = 10_000;

/** The settings that aim a backend at `sandbox`. */
export const variablesFor = ({ url, grants: { application } }) => ({
    GUMROAD_CLIENT_ID: application.clientId,
    GUMROAD_CLIENT_SECRET: application.clientSecret,
    GUMROAD_URL: url,
    GUMROAD_API_URL: url,
});

/** The real backend against the sandbox. Its data lasts as long as the sample shops do: one run. */
export const startDemo = async port => {
    const shops = [smallShop(), largeShop(), newShop()];
    const sandbox = await startSandbox(shops);
    Object.assign(sandbox.behaviour, REAL_PACE);
    const renewing = setInterval(() => shops.forEach(shop => shop.renewDue()), RENEW_EVERY_MS);
    const dataDir = mkdtempSync(join(tmpdir(), "sales-dashboard-demo-"));
    let backend;
    const close = async () => {
        clearInterval(renewing);
        await backend?.close();
        await sandbox.close();
        rmSync(dataDir, { recursive: true, force: true });
    };
    try {
        const settings = settingsFrom({ ...variablesFor(sandbox), PORT: port, DATA_DIR: dataDir });
        sandbox.grants.application.redirectUris = settings.redirectUris;
        backend = await startBackend(settings, { logger: { level: "warn" } });
        return { url: settings.publicUrl, controlUrl: sandbox.url, close };
    } catch (error) {
        await close();
        throw error;
    }
};
