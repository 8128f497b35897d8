import { DAY_SECONDS, nowInSeconds } from "./clock.js";
import { addSums, noSums } from "./searchIndex.js";
import { isActive, pageKeyOf, productJson, saleJson, subscriberJson, userJson } from "./wire.js";

const PRODUCTS_PER_PAGE = 10;
const MOST_DAYS_BY_HOUR = 7;

const notFound = name => ({ success: false, message: `The ${name} was not found.` });

const badRequest = error => Object.assign(new Error(error), { body: { status: 400, error } });

const secondsOf = (query, name) => {
    if (query[name] === undefined) return undefined;
    const ms = /^\d{4}-\d\d-\d\d$/.test(query[name]) ? Date.parse(query[name]) : NaN;
    if (!Number.isNaN(ms)) return ms / 1000;
    throw badRequest(
        `Invalid date format provided in field '${name}'. Dates must be in the format YYYY-MM-DD.`,
    );
};

const nextPage = (request, key) => ({
    next_page_key: key,
    next_page_url: `${request.routeOptions.url}?${new URLSearchParams({ ...request.query, page_key: key })}`,
});

/** Pages newest first through `records`, which are held oldest first and only ever grow. */
const pageOf = (request, records, size, isShown) => {
    const { page_key: key } = request.query;
    if (key !== undefined && !/^\d{20}-\d+$/.test(key)) throw badRequest("Invalid page_key.");
    const found = [];
    let place = key ? Number(key.split("-")[1]) : records.length;
    while (--place >= 0 && found.length <= size) {
        if (isShown(records[place])) found.push(place);
    }
    return {
        records: found.slice(0, size).map(shown => records[shown]),
        more: found.length > size && nextPage(request, `${"0".repeat(20)}-${found[size - 1]}`),
    };
};

const productOf = (shop, id) => shop.products.find(product => product.id === id);

const listSales = (request, size) => {
    const { shop, query } = request;
    if (query.order_id) {
        const sale = shop.salesByOrderId.get(Number(query.order_id));
        return { success: true, sales: sale?.isListed ? [saleJson(shop, sale)] : [] };
    }
    const index = query.product_id ? productOf(shop, query.product_id)?.listed : shop.listed;
    if (!index) throw badRequest("Invalid product ID.");
    const last = query.page_key && shop.salesByOrderId.get(Number(query.page_key.split("-")[1]));
    if (query.page_key && !last) throw badRequest("Invalid page_key.");
    const { sales, hasMore } = index.page({
        from: secondsOf(query, "after"),
        until: secondsOf(query, "before"),
        last,
        size,
    });
    return {
        success: true,
        ...(hasMore && nextPage(request, pageKeyOf(sales.at(-1)))),
        sales: sales.map(sale => saleJson(shop, sale)),
    };
};

const summarize = ({ shop, query }) => {
    const dayOf = seconds => new Date(seconds * 1000).toISOString().slice(0, 10);
    const to =
        secondsOf(query, "to") ?? Date.parse(shop.search.localTime(nowInSeconds()).day) / 1000;
    const from = secondsOf(query, "from") ?? to - 29 * DAY_SECONDS;
    if (from > to) throw badRequest("'from' must be on or before 'to'.");
    if (query.group_by === "hour" && to - from > MOST_DAYS_BY_HOUR * DAY_SECONDS) {
        throw badRequest(
            `Date range cannot exceed ${MOST_DAYS_BY_HOUR} days when grouping by hour.`,
        );
    }
    const sumsBy = unit => shop.search.sumsBetween(unit, dayOf(from), dayOf(to));
    return {
        success: true,
        ...sumsBy("day").reduce((total, [, sums]) => addSums(total, sums), noSums()),
        currency: "usd",
        from: dayOf(from),
        to: dayOf(to),
        breakdown:
            query.group_by &&
            sumsBy(query.group_by).map(([key, sums]) => ({ key, label: key, ...sums })),
    };
};

/** Gumroad's `/v2` reads. */
export const apiRoutes = async (app, { behaviour }) => {
    app.get("/user", async ({ shop }) => ({ success: true, user: userJson(shop) }));

    app.get("/sales", async request => listSales(request, behaviour.pageSize));

    // Where the summary is not deployed, its path reads as the id of a sale.
    app.get("/sales/summary", async request =>
        behaviour.hasSummary ? summarize(request) : notFound("sale"),
    );

    app.get("/sales/:id", async ({ shop, params }) => {
        const sale = shop.salesById.get(params.id);
        return sale ? { success: true, sale: saleJson(shop, sale) } : notFound("sale");
    });

    app.get("/products", async request => {
        const { shop } = request;
        const { records, more } = pageOf(
            request,
            shop.products,
            PRODUCTS_PER_PAGE,
            product => !product.isDeleted,
        );
        return { success: true, ...more, products: records.map(one => productJson(shop, one)) };
    });

    app.get("/products/:id", async ({ shop, params }) => {
        const product = productOf(shop, params.id);
        if (!product) return notFound("product");
        return { success: true, product: productJson(shop, product) };
    });

    app.get("/products/:id/subscribers", async request => {
        const product = productOf(request.shop, request.params.id);
        if (!product || product.isDeleted) return notFound("product");
        const size = request.query.paginated === "true" ? behaviour.pageSize : Infinity;
        const { records, more } = pageOf(request, product.subscriptions, size, isActive);
        return { success: true, ...more, subscribers: records.map(subscriberJson) };
    });

    app.get("/subscribers/:id", async ({ shop, params }) => {
        const subscription = shop.subscriptionsById.get(params.id);
        if (!subscription) return notFound("subscriber");
        return { success: true, subscriber: subscriberJson(subscription) };
    });
};
