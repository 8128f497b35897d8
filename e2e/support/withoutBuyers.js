import { holdReplies } from "../../__tests__/support/stack.js";
import { openApp } from "./fixture.js";

/** A second device that has the shop's sales, while Gumroad holds back their buyers until `releaseBuyers`. */
export const signedInWithoutBuyers = async (test, shop, options) => {
    let releaseBuyers = () => {};
    // First, as the sandbox cannot close while it holds a reply.
    test.after(() => releaseBuyers());
    const { app, stack } = await openApp(test, shop, options);
    await stack.signInAndImport(shop);
    // The backend forgets the buyers that it has just read.
    await stack.restartBackend();
    releaseBuyers = holdReplies(stack, ({ url }) => url.startsWith("/v2/sales"));
    await app.signIn();
    return { app, stack, releaseBuyers };
};
