import { fetchSale } from "../Api/sales.js";
import { formatMoney } from "../Config/money.js";
import { chargeName, formatCount } from "../Config/wording.js";
import { totalOf } from "../Revenue/worth.js";
import { findSale } from "../Sync/browse.js";
import { readFigures } from "../Sync/figures.js";
import { accessTo } from "./access.js";
import { useEntitlement } from "./entitlement.js";
import { isLockedNow } from "./lock.js";

const KIND_TITLES = { trial: "New free trial", test: "Test purchase" };

const keyOf = ({ saleId, createdAt }) => ({ id: saleId, createdAt });

const mayShowDetails = async cache =>
    accessTo(await readFigures(cache), useEntitlement.getState()) === "open" && !isLockedNow();

/** What an alert says when the app may not, or cannot, say what was sold. */
export const plainTextOf = payloads => {
    if (payloads.length > 1) {
        return {
            title: formatCount(payloads.length, "new sale"),
            body: "Open the app to see them.",
        };
    }
    return {
        title: payloads[0].isTest ? KIND_TITLES.test : "New sale",
        body: "Open the app to see it.",
    };
};

const textOfOne = async (sync, payload) => {
    const cached = payload.isTest ? null : await findSale(sync.cache, keyOf(payload));
    // The local Push comes with the changes themselves, so only an unknown sale calls for a refresh.
    if (!cached && !payload.isTest) sync.refresh();
    const sale = cached ?? (await fetchSale(sync.request, payload.saleId));
    return {
        title: KIND_TITLES[sale.kind] ?? chargeName(sale) ?? "New sale",
        body: `${sale.productName} · ${formatMoney(sale.priceCents)}`,
    };
};

const textOfBurst = async (sync, payloads) => {
    const sales = [...(await sync.cache.lookUp("sales", payloads.map(keyOf))).values()];
    if (sales.length < payloads.length) return plainTextOf(payloads);
    const trialCount = sales.filter(({ kind }) => kind === "trial").length;
    const counts = [
        sales.length > trialCount && formatCount(sales.length - trialCount, "new sale"),
        trialCount > 0 && formatCount(trialCount, "free trial"),
    ];
    return {
        title: counts.filter(Boolean).join(", "),
        body: `${formatMoney(totalOf(sales).totalCents)} in all`,
    };
};

/** The title and body of the alert for one payload, or for a burst of them. Never rejects. */
export const textOf = async (sync, payloads) => {
    try {
        const text = await (payloads.length > 1
            ? textOfBurst(sync, payloads)
            : textOfOne(sync, payloads[0]));
        if (await mayShowDetails(sync.cache)) return text;
    } catch {
        // The alert still shows, with no details.
    }
    return plainTextOf(payloads);
};
