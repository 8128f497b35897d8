import { createStore } from "zustand";
import { parseJson } from "../../common/json.js";
import { STORE_PRODUCTS } from "../Config/storePrices.js";
import { entitlementOf, receiptAfter } from "../Revenue/receipts.js";
import { onWordFromOtherTabs, tellOtherTabs } from "./otherTabs";
import { readReceipt, writeReceipt } from "./receipts";
import { appStorage } from "./storage.js";

// The app's copy of the store's receipt, which a reinstall loses and `restore` brings back.
const COPY_KEY = "receipt";
const CHECK_EVERY_MS = 30_000;

const listeners = new Set();

/** The purchase that waits for the seller's answer: "confirm", "cancel" or "fail". */
export const checkout = createStore(() => ({ product: null, answer: null }));

const announce = async () => {
    const entitlement = entitlementOf(parseJson(await appStorage.getItem(COPY_KEY)), Date.now());
    for (const listener of listeners) listener(entitlement);
    return entitlement;
};

const activate = async receipt => {
    const text = JSON.stringify(receipt);
    await writeReceipt(text);
    await appStorage.setItem(COPY_KEY, text).catch(error => {
        const notice =
            "The store has the change, but this device couldn't save it. Use Restore purchases.";
        throw Object.assign(error, { notice });
    });
    tellOtherTabs("receipt");
    return announce();
};

onWordFromOtherTabs("receipt", announce);

/** The local Billing: a store on the device, with sample prices, that charges nothing. */
export const Billing = {
    /** A product `hasTrial` only until something has been bought. */
    async getProducts() {
        const isFirst = !(await readReceipt());
        return STORE_PRODUCTS.map(product => ({
            ...product,
            hasTrial: product.isSubscription && isFirst,
        }));
    },

    /** Resolves with the new entitlement, or with null on a cancel. */
    async purchase(planId) {
        const product = (await Billing.getProducts()).find(offer => offer.planId === planId);
        const choice = await new Promise(answer => checkout.setState({ product, answer }));
        checkout.setState({ product: null, answer: null });
        if (choice === "fail") throw new Error("The store declined the purchase.");
        if (choice === "cancel") return null;
        return activate(receiptAfter(parseJson(await readReceipt()), planId, Date.now()));
    },

    /** Resolves with the entitlement, or with null when the store has no receipt. */
    async restore() {
        const receipt = parseJson(await readReceipt());
        return receipt && activate(receipt);
    },

    async cancelSubscription() {
        return activate({
            ...parseJson(await appStorage.getItem(COPY_KEY)),
            cancelledAt: Date.now(),
        });
    },

    /** Calls back with the present entitlement, and again whenever it may have changed. */
    onEntitlementChange(listener) {
        listeners.add(listener);
        announce();
        const timer = setInterval(announce, CHECK_EVERY_MS);
        return () => {
            clearInterval(timer);
            listeners.delete(listener);
        };
    },
};
