import { AppState } from "react-native";
import { createStore } from "zustand";
import { parseJsonAs } from "../../common/json.js";
import { isReceipt } from "../../common/receipt.js";
import { STORE_PRODUCTS } from "../Config/storePrices.js";
import { activePlanOf } from "../Revenue/plans.js";
import {
    betterReceiptOf,
    entitlementOf,
    receiptAfter,
    receiptCancelled,
} from "../Revenue/receipts.js";
import { onWordFromOtherTabs, tellOtherTabs } from "./otherTabs";
import { appStorage } from "./storage.js";
import { readStoreRecord, startBackups, updateStoreRecord } from "./storeRecord.js";

// A receipt is in three places: the store's record on the device; the backend's copy of that, for the seller
// who bought it; and, under this key, the one in force, which a reinstall loses and `restore` brings back.
const ACTIVE_KEY = "receipt";
const CHECK_EVERY_MS = 30_000;

const listeners = new Set();
let account = null;

/** The purchase that waits for the seller's answer: "confirm", "cancel" or "fail". */
export const checkout = createStore(() => ({ offer: null, answer: null }));

const readActive = async () => parseJsonAs(isReceipt, await appStorage.getItem(ACTIVE_KEY));

const announce = async () => {
    const entitlement = entitlementOf(await readActive(), Date.now());
    for (const listener of listeners) listener(entitlement);
    return entitlement;
};

const activate = async receipt => {
    account?.backUp();
    await appStorage.setItem(ACTIVE_KEY, JSON.stringify(receipt)).catch(error => {
        const notice =
            "The store has the change, but this device couldn't save it. Use Restore purchases.";
        throw Object.assign(error, { notice });
    });
    tellOtherTabs(ACTIVE_KEY);
    return announce();
};

onWordFromOtherTabs(ACTIVE_KEY, announce);

/** The local Billing: a store on the device, with sample prices, that charges nothing. */
export const Billing = {
    /**
     * Names the signed-in seller, as `{ sellerId, fetchCopy, saveCopy }`: the two functions reach the
     * backend's copy of their receipt. Returns the function that forgets them.
     */
    identify(seller) {
        const { backUp, stop } = startBackups(seller);
        account = { ...seller, backUp };
        return () => {
            stop();
            account = null;
        };
    },

    /** A product `hasTrial` only until something has been bought. */
    async getProducts() {
        const isFirst = !(await readStoreRecord());
        return STORE_PRODUCTS.map(product => ({
            ...product,
            hasTrial: product.isSubscription && isFirst,
        }));
    },

    /** Resolves with the new entitlement, or with null on a cancel. */
    async purchase(planId) {
        const { sellerId } = account;
        const buy = held => ({ ...receiptAfter(held, planId, Date.now()), sellerId });
        const product = (await Billing.getProducts()).find(offered => offered.planId === planId);
        const record = await readStoreRecord();
        const [before, after] = [record, buy(record)].map(one => entitlementOf(one, Date.now()));
        const offer = { product, before, after };
        const choice = await new Promise(answer => checkout.setState({ offer, answer }));
        checkout.setState({ offer: null, answer: null });
        if (choice === "fail") throw new Error("The store declined the purchase.");
        return choice === "cancel" ? null : activate(await updateStoreRecord(buy));
    },

    /**
     * Takes up the better of the device's receipt and the backend's. Resolves with the entitlement, or with
     * null when there is neither. Rejects if the backend cannot be asked and the device's grants nothing.
     */
    async restore() {
        const { sellerId, fetchCopy } = account;
        const copy = await fetchCopy().catch(async error => {
            if (activePlanOf(entitlementOf(await readStoreRecord(), Date.now())) === "free") {
                throw error;
            }
            return null;
        });
        const receipt = await updateStoreRecord(held =>
            betterReceiptOf(held, copy && { ...copy, sellerId }, Date.now()),
        );
        return receipt && activate(receipt);
    },

    async cancelSubscription() {
        const active = await readActive();
        return activate(
            await updateStoreRecord(held => receiptCancelled(held ?? active, Date.now())),
        );
    },

    /** Calls back with the present entitlement, and again whenever it may have changed. */
    onEntitlementChange(listener) {
        listeners.add(listener);
        announce();
        const timer = setInterval(announce, CHECK_EVERY_MS);
        // Timers stop in the background, where a trial can end.
        const returns = AppState.addEventListener(
            "change",
            state => state === "active" && announce(),
        );
        return () => {
            clearInterval(timer);
            returns.remove();
            listeners.delete(listener);
        };
    },
};
