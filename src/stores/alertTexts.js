import { fetchSale } from "../Api/sales.js";
import { formatMoney } from "../Config/money.js";
import { chargeName, formatCount } from "../Config/wording.js";
import { totalOf } from "../Revenue/worth.js";
import { readFigures } from "../Sync/figures.js";
import { accessTo } from "./access.js";
import { useEntitlement } from "./entitlement.js";
import { isLockedNow } from "./lock.js";

const KIND_TITLES = { trial: "New free trial", test: "Test purchase" };

const keyOf = ({ saleId, createdAt }) => ({ id: saleId, createdAt });

const mayShowDetails = async cache =>
    accessTo(await readFigures(cache), useEntitlement.getState()) === "open" && !isLockedNow();

export const notificationIdOf = ({ saleId }) => `sales ${saleId}`;

const titleOfBurst = payloads => {
    const trialCount = payloads.filter(({ isTrial }) => isTrial).length;
    const counts = [
        payloads.length > trialCount && formatCount(payloads.length - trialCount, "new sale"),
        trialCount > 0 && formatCount(trialCount, "free trial"),
    ];
    return counts.filter(Boolean).join(", ");
};

const titleOfOne = ({ isTest, isTrial }) => {
    if (isTest) return KIND_TITLES.test;
    return isTrial ? KIND_TITLES.trial : "New sale";
};

/** What an alert says when the app may not, or cannot, say what was sold. */
export const plainTextOf = payloads =>
    payloads.length > 1
        ? { title: titleOfBurst(payloads), body: "Open the app to see them." }
        : { title: titleOfOne(payloads[0]), body: "Open the app to see it." };

const detailedTextOf = (payloads, sales) => {
    if (sales.length > 1) {
        return {
            title: titleOfBurst(payloads),
            body: `${formatMoney(totalOf(sales).totalCents)} in all`,
        };
    }
    const [sale] = sales;
    return {
        title: KIND_TITLES[sale.kind] ?? chargeName(sale) ?? "New sale",
        body: `${sale.productName} · ${formatMoney(sale.priceCents - sale.refundedCents)}`,
    };
};

/** The sales that `payloads` name, by id. One that comes alone is fetched if it is not cached. */
const findSales = async (sync, payloads) => {
    const sales = await sync.cache.lookUp(
        "sales",
        payloads.filter(({ createdAt }) => createdAt).map(keyOf),
    );
    if (payloads.length > 1 || sales.size > 0) return sales;
    const [{ saleId, isTest }] = payloads;
    // The local Push comes with the changes themselves, so only an unknown sale calls for a refresh.
    if (!isTest) sync.refresh();
    return new Map([[saleId, await fetchSale(sync.request, saleId)]]);
};

/**
 * The alert for one payload or a burst: its `title`, its `body`, and the `saleId` if it is for one sale. Sales
 * whose money has since gone back are left out, and with none left it is null. Never rejects.
 */
export const alertFor = async (sync, payloads) => {
    const salesById = await findSales(sync, payloads).catch(() => new Map());
    const news = payloads.filter(({ saleId }) => {
        const { isRefunded, isChargedBack } = salesById.get(saleId) ?? {};
        return !isRefunded && !isChargedBack;
    });
    if (news.length === 0) return null;
    const sales = news.map(({ saleId }) => salesById.get(saleId));
    const hasDetails =
        sales.every(Boolean) && (await mayShowDetails(sync.cache).catch(() => false));
    return {
        ...(hasDetails ? detailedTextOf(news, sales) : plainTextOf(news)),
        saleId: news.length === 1 ? news[0].saleId : null,
    };
};
