import { test } from "node:test";
import { emptyShop } from "../__tests__/support/shops.js";
import { openApp, signedIn } from "./support/fixture.js";

const restore = async (app, outcome) => {
    for (const testId of ["tab-settings", "restore"]) await app.tap(testId);
    await app.sees(outcome);
};

/** Resolves once `work` has ended and the backend has taken a copy of the receipt. */
const untilCopied = ({ page }, work) =>
    Promise.all([page.waitForResponse(reply => reply.request().method() === "PUT"), work()]);

test("a plan is restored after its seller's last sign-out, and not for the next seller on their device", async t => {
    const [buyer, other] = [emptyShop("buyer"), emptyShop("other")];
    const { app, anotherDevice } = await openApp(t, [buyer, other]);
    await app.signIn(buyer);
    await untilCopied(app, () => app.buy("lifetime"));
    await app.signOut();
    await app.signIn(other);
    await restore(app, "Restored Lifetime.");

    const second = await anotherDevice();
    await second.signIn(other);
    await restore(second, "No purchases to restore.");
    await second.signOut();
    await second.signIn(buyer);
    await second.buy("launch");
    await restore(second, "Restored Lifetime.");
});

test("a plan bought offline is copied later, and its cancellation reaches the other device", async t => {
    const { app, anotherDevice } = await signedIn(t, emptyShop());
    const second = await anotherDevice();
    await second.page.clock.install();
    await second.signIn();
    await second.context.setOffline(true);
    await second.buy("growth");
    await second.context.setOffline(false);
    await untilCopied(second, () => second.page.clock.fastForward("00:30"));

    await restore(app, "Restored Growth (trial).");
    for (const testId of ["upgrade", "cancel-subscription"]) await app.tap(testId);
    await untilCopied(app, () => app.tap("cancel-subscription-confirm"));
    await restore(second, "Restored Growth (trial).");
    await second.tap("upgrade");
    await second.page.getByText(/^Cancelled\./).waitFor();
});
