import { parseJsonAs } from "../../common/json.js";
import { mergeRuns } from "../../common/mergeRuns.js";
import { isReceipt } from "../../common/receipt.js";
import { betterReceiptOf } from "../Revenue/receipts.js";
import { readReceipt, writeReceipt } from "./receipts";
import { exclusive } from "./storage.js";

const RETRY_EVERY_MS = 30_000;

/** The receipt that the local store holds, with the `sellerId` of its buyer, or null. */
export const readStoreRecord = async () => parseJsonAs(isReceipt, await readReceipt());

/** Replaces the receipt with what `change` makes of it, and resolves with that. */
export const updateStoreRecord = change =>
    exclusive("store record", async () => {
        const held = await readStoreRecord();
        const receipt = change(held);
        if (receipt !== held) await writeReceipt(JSON.stringify(receipt));
        return receipt;
    });

const backUpTo = async ({ sellerId, fetchCopy, saveCopy }) => {
    // An earlier release's receipt names no buyer, and goes to the first seller who is signed in.
    const receipt = await updateStoreRecord(held =>
        held && !held.sellerId ? { ...held, sellerId } : held,
    );
    if (receipt?.sellerId !== sellerId) return;
    const copy = await fetchCopy();
    if (betterReceiptOf(copy, receipt, Date.now()) !== copy) await saveCopy(receipt);
};

/** Copies the receipt to the backend if `seller` bought it: now, at each `backUp`, and again after a failure. */
export const startBackups = seller => {
    let hasFailed = false;
    const backUp = mergeRuns(async () => {
        hasFailed = false;
        await backUpTo(seller).catch(() => (hasFailed = true));
    });
    backUp();
    const timer = setInterval(() => hasFailed && backUp(), RETRY_EVERY_MS);
    return { backUp, stop: () => clearInterval(timer) };
};
