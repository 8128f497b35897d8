import { openApp } from "./fixture.js";

/** An app that is signed in with its lock on, and the ways to have it lock. */
export const withLock = async (t, shop, options) => {
    const { app, stack } = await openApp(t, shop, options);
    await app.page.clock.install();
    const { knowsFinger } = await app.addFingerprintReader();
    await app.signIn();
    await app.switchOn("Biometric lock");
    const lock = async () => {
        await knowsFinger(false);
        await app.setVisibility("hidden");
        await app.page.clock.fastForward("02:00");
        await app.setVisibility("visible");
        await app.sees("Not unlocked. Try again.");
    };
    const lockAndUnlock = async () => {
        await lock();
        await knowsFinger(true);
        await app.tap("unlock");
        await app.byId("tab-dashboard").waitFor();
    };
    return { app, stack, lock, lockAndUnlock };
};
