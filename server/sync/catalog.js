import {
    getProduct,
    getProductsPage,
    getSubscriber,
    getSubscribersPage,
    SUBSCRIBERS_PER_PAGE,
} from "../gumroad/catalog.js";
import { pagesFrom } from "../gumroad/replies.js";
import { Priority } from "../gumroad/share.js";
import { allEnded } from "../jobs.js";
import { memberships, writeCatalog } from "../ledger/catalog.js";
import { CatalogList } from "./catalogList.js";
import { Inbox } from "./inbox.js";

const MOST_READ_BY_ID = 2;

/** Keeps one seller's products and subscribers current, reading only what was named where it can. */
export class Catalog {
    constructor({ gumroad, ledger, tasks, restMs }) {
        Object.assign(this, { gumroad, ledger });
        const parts = { gumroad, ledger, tasks };
        this.products = new CatalogList(parts, {
            table: "products",
            checks: "products",
            getSources: () => ["all"],
            getPage: (send, source, key) => getProductsPage(send, key),
        });
        this.subscribers = new CatalogList(parts, {
            table: "subscribers",
            checks: "members",
            getSources: async () => {
                await this.products.readOnce();
                return memberships(ledger).pluck("id");
            },
            getPage: getSubscribersPage,
        });
        this.namedProducts = new Inbox(
            tasks,
            { name: "Updating products", checks: "products", restMs },
            named => this.#readProducts(named.map(({ id }) => id)),
        );
        this.namedMembers = new Inbox(
            tasks,
            { name: "Updating members", checks: "members", restMs },
            named => this.#readMembers(named.map(({ id }) => id)),
        );
    }

    /** Subscribers come second, as the products say which memberships there are. */
    refresh() {
        const products = this.products.refresh();
        return allEnded([
            products,
            products.catch(() => {}).then(() => this.subscribers.refresh()),
        ]);
    }

    noteSales(changes) {
        this.namedProducts.add(changes.map(({ row }) => ({ id: row.productId })));
        const charges = changes.filter(({ before, row }) => !before && row.subscriptionId);
        this.namedMembers.add(charges.map(({ row }) => ({ id: row.subscriptionId })));
    }

    noteSubscription(id) {
        if (id) this.namedMembers.add([{ id }]);
    }

    async #readProducts(ids) {
        if (ids.length > (await this.products.lastRead())?.pages) return this.products.task.run();
        await this.#readEachProduct(this.gumroad.sender(Priority.WATCHED), ids);
    }

    async #readEachProduct(send, ids) {
        for (const id of ids) {
            await writeCatalog(this.ledger, "products", await getProduct(send, id));
        }
    }

    async #readMembers(ids) {
        const { ledger } = this;
        const send = this.gumroad.sender(Priority.WATCHED);
        // A test subscription is in neither table, and Gumroad answers for it by id like any other.
        const productIdOf = new Map([
            ...(await ledger.whereIn("sales", "subscriptionId", ids)).map(row => [
                row.subscriptionId,
                row.productId,
            ]),
            ...(await ledger.whereIn("subscribers", "id", ids)).map(row => [row.id, row.productId]),
        ]);
        const productIds = [...new Set(productIdOf.values())];
        const known = await ledger.byId("products", productIds);
        await this.#readEachProduct(
            send,
            productIds.filter(id => !known.has(id)),
        );
        // An instalment plan is a subscription too, but not to a membership.
        for (const productId of await memberships(ledger).pluck("id")) {
            const members = ids.filter(id => productIdOf.get(id) === productId);
            await this.#readMembersOf(send, productId, new Set(members));
        }
    }

    async #readMembersOf(send, productId, unread) {
        // New members head the list, where one page does the work of a hundred reads by id.
        let pagesLeft =
            unread.size > MOST_READ_BY_ID ? Math.ceil(unread.size / SUBSCRIBERS_PER_PAGE) : 0;
        const pages = pagesFrom(null, key => getSubscribersPage(send, productId, key));
        for await (const page of pagesLeft > 0 ? pages : []) {
            await writeCatalog(this.ledger, "subscribers", page);
            for (const { id } of page.rows) unread.delete(id);
            if (--pagesLeft === 0) break;
        }
        for (const id of unread) {
            await writeCatalog(this.ledger, "subscribers", await getSubscriber(send, id));
        }
    }
}
