// What the backend assumes of Gumroad. It only reads, and its failures name ids and amounts, never a buyer.
// It runs against the sandbox, or with CONTRACT_TOKEN against the account that the token is for.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { generateShop } from "../../sandbox/generatedShop.js";
import { startSandbox } from "../../sandbox/server.js";
import { addDays, nowInSeconds, utcDayOf } from "../../server/days.js";
import { getProductsPage, getSubscribersPage } from "../../server/gumroad/catalog.js";
import { getSeller } from "../../server/gumroad/oauth.js";
import { getSale, getSalesPage } from "../../server/gumroad/sales.js";
import { salesPages } from "../../server/gumroad/salesPages.js";
import { Priority } from "../../server/gumroad/rateLimiter.js";
import { getSummary } from "../../server/gumroad/summary.js";
import { Transport } from "../../server/gumroad/transport.js";
import { memberPriceOf } from "../../server/members/price.js";
import { PriceList } from "../../server/members/priceList.js";
import { TIMINGS } from "../../server/timings.js";
import { ago, DAY_MS } from "../support/clock.js";

const MOST_REQUESTS = 99;
const MOST_PAGES = 6;
const MOST_MEMBERS = 5;
const MOST_CHARGES = 6;
const MOST_PRODUCT_PAGES = 5;

/** A shop with what real ones have: a preorder, a commission, and a member who has changed recurrence. */
const sampleShop = () => {
    const shop = generateShop({ sales: 1500 });
    const [product, club] = shop.products;
    shop.sell(product, { type: "preorder", ...ago(5 * DAY_MS) });
    shop.sell(product, { type: "commissionCompletion", ...ago(8 * DAY_MS) });
    shop.subscribe(club, ago(9 * DAY_MS)).changePlan({ recurrence: "yearly" }, ago(3 * DAY_MS));
    return shop;
};

const openAccount = async ({ CONTRACT_TOKEN, GUMROAD_API_URL }) => {
    if (CONTRACT_TOKEN) {
        return { token: CONTRACT_TOKEN, apiUrl: GUMROAD_API_URL || "https://api.gumroad.com" };
    }
    const shop = sampleShop();
    const sandbox = await startSandbox([shop]);
    after(() => sandbox.close());
    sandbox.grants.shopsByToken.set("token", shop);
    return { token: "token", apiUrl: sandbox.url };
};

const { token, apiUrl } = await openAccount(process.env);
const transport = new Transport({
    apiUrl,
    requestsPerMinute: 600,
    timings: TIMINGS,
    lastReadSequence: 0,
});
after(() => transport.close());

let sentCount = 0;
const send = request => {
    assert.equal(request.method ?? "GET", "GET");
    assert.ok(++sentCount <= MOST_REQUESTS, "The test has used up its requests.");
    return transport.send({
        ...request,
        token,
        owner: "contract",
        priority: Priority.INTERACTIVE,
        isRepeatable: false,
    });
};

const readPages = async range => {
    const pages = [];
    for await (const page of salesPages(send, range)) {
        if (pages.push(page) === MOST_PAGES) break;
    }
    return pages;
};

const salesIn = pages =>
    pages.flatMap(({ sales }) => sales).map(({ buyer: _dropped, ...sale }) => sale);

const idsOf = sales => sales.map(({ id }) => id);

let sample;

/** The newest sales before today, which nothing is likely to join while the test runs. */
const sampled = () =>
    (sample ??= readPages({
        after: addDays(utcDayOf(nowInSeconds()), -365),
        before: utcDayOf(nowInSeconds()),
    }));

/** The days that the sample holds whole, newest first, by `dayOf`. Its first and last may be cut. */
const wholeDaysIn = (sales, dayOf) => [...new Set(sales.map(dayOf))].slice(1, -1);

test("the account, its products and its sales can all be read", async () => {
    assert.ok((await getSeller(send)).gumroadId);
    assert.equal((await getProductsPage(send)).hasUnreadable, false);
    assert.deepEqual(
        (await sampled()).flatMap(({ unreadable }) => unreadable),
        [],
    );
});

test("pages come newest first, and hold no row twice", async t => {
    const pages = await sampled();
    if (pages.length < 2) return t.skip("The last year has too few sales.");
    t.diagnostic(`A full page holds ${pages[0].seenIds.length} rows`);
    const times = salesIn(pages).map(({ createdAt }) => createdAt);
    assert.deepEqual(
        times,
        times.toSorted((a, b) => b - a),
    );
    assert.equal(new Set(idsOf(salesIn(pages))).size, times.length);
});

test("a page's key leads to the same rows under narrower dates", async t => {
    const [first, second] = await sampled();
    if (!second) return t.skip("The last year has too few sales.");
    const { before, key } = first.rest;
    const again = await getSalesPage(send, { after: utcDayOf(second.oldestAt), before, key });
    assert.deepEqual(again.seenIds, second.seenIds);
});

test("date filters cut at UTC midnight and meet exactly", async t => {
    const sales = salesIn(await sampled());
    const dayOf = ({ createdAt }) => utcDayOf(createdAt);
    const days = wholeDaysIn(sales, dayOf).slice(0, 4);
    if (days.length === 0) return t.skip("The newest sales span too few days.");
    for (const day of days) {
        const filtered = salesIn(await readPages({ after: day, before: addDays(day, 1) }));
        assert.deepEqual(idsOf(filtered), idsOf(sales.filter(sale => dayOf(sale) === day)), day);
    }
});

test("a sale reads the same by its id and by its order id, and an unknown id is no error", async t => {
    const [sale] = salesIn(await sampled());
    if (!sale) return t.skip("The last year has no sales.");
    const moneyOf = ({ id, createdAt, priceCents, refundedCents }) => [
        id,
        createdAt,
        priceCents,
        refundedCents,
    ];
    for (const page of [
        await getSale(send, sale.id),
        await getSalesPage(send, { orderId: sale.orderId }),
    ]) {
        assert.deepEqual(page.sales.map(moneyOf), [moneyOf(sale)]);
    }
    assert.equal((await getSale(send, "AAAAAAAAAAAAAAAAAAAAAA==")).sales.length, 0);
});

test("a day's summary equals its rows, but for preorders and commissions", async t => {
    const sales = salesIn(await sampled()).filter(({ kind }) => kind === "sale");
    const days = wholeDaysIn(sales, ({ day }) => day);
    if (days.length === 0) return t.skip("The newest sales span too few days.");
    const summary = await getSummary(send, { from: days.at(-1), to: days[0] });
    assert.ok(summary, "Gumroad has no summary, so an import will have no estimate.");
    const differing = days.filter(day => {
        const rows = sales.filter(sale => sale.day === day);
        const sum = name => rows.reduce((cents, row) => cents + row[name], 0);
        const { units, grossCents, refundedCents, refundedUnits } = summary.sums.get(day) ?? {};
        // A refund in another currency can be a cent off.
        const hasSameRefunds = Math.abs(refundedCents - sum("refundedCents")) <= refundedUnits;
        return !(units === rows.length && grossCents === sum("priceCents") && hasSameRefunds);
    });
    // No row says that it is either, so their days cannot be picked out. A misread summary differs on most.
    t.diagnostic(`${differing.length} of ${days.length} days differ: ${differing.join(" ")}`);
    assert.ok(differing.length <= Math.ceil(days.length / 2));
});

test("one summary covers all of history, and its hours add up to its days", async t => {
    const { sums } = await getSummary(send);
    const day = [...sums.keys()].sort().at(-2);
    if (!day) return t.skip("The shop has sold on too few days.");
    const hours = await getSummary(send, { from: day, to: day, groupBy: "hour" });
    const units = [...hours.sums.values()].reduce((sum, hour) => sum + hour.units, 0);
    assert.equal(units, sums.get(day).units);
});

const findMembers = async () => {
    for (let key, pages = 0; pages < MOST_PRODUCT_PAGES && key !== null; pages++) {
        const { rows, nextKey } = await getProductsPage(send, key);
        const product = rows.find(
            ({ isSubscription, salesCount }) => isSubscription && salesCount > 0,
        );
        if (product) return { product, page: await getSubscribersPage(send, product.id) };
        key = nextKey;
    }
    return {};
};

test("subscribers match their charges, and their newest one is recent enough to price them", async t => {
    const { product, page } = await findMembers();
    if (!product) return t.skip("No membership with members was found.");
    assert.equal(page.hasUnreadable, false);
    const members = page.rows
        .map(member => ({ ...member, chargeIds: JSON.parse(member.chargeIds) }))
        .filter(({ state, chargeIds }) => state === "alive" && chargeIds.length <= MOST_CHARGES)
        .slice(0, MOST_MEMBERS);
    if (members.length === 0) return t.skip("No member has few enough charges.");
    const prices = new PriceList(product);
    for (const member of members) {
        const charges = salesIn(await Promise.all(member.chargeIds.map(id => getSale(send, id))));
        assert.deepEqual(
            charges.map(({ id, subscriptionId, productId }) => [id, subscriptionId, productId]),
            member.chargeIds.map(id => [id, member.id, product.id]),
        );
        // A first row has the recurrence that the member signed up with, and the others their present one.
        for (const { id, isRecurringCharge, seenRecurrence } of charges) {
            assert.ok(
                isRecurringCharge ? seenRecurrence === member.recurrence : seenRecurrence,
                id,
            );
        }
        const { priceCents, standing } = memberPriceOf(member, charges, prices, nowInSeconds());
        assert.ok(
            priceCents >= 0 &&
                (standing !== "notCharged" || priceCents === 0 || prices.hasFreeTier),
            member.id,
        );
    }
    t.diagnostic(`${sentCount} requests in all`);
});
