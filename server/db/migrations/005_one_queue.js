const FIRST_DAY = "2011-01-01";
const DAY_SECONDS = 86_400;
const SINGLE_DAYS = 32;

const belongsToSeller = table =>
    table.integer("sellerId").notNullable().references("sellers.id").onDelete("CASCADE");

const isoOf = seconds => new Date(seconds * 1000).toISOString().replace(".000", "");

const sumOf = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** The summary that an unfinished import stored by day, as spans of time. It was read at sign-in. */
const estimateOf = ({ joinedAt, utcOffset }, days) => {
    const readAt = Math.floor(joinedAt / 1000);
    const startOf = ({ id }) => Date.parse(id) / 1000 - utcOffset;
    const spanOf = (from, rows) => ({
        from: isoOf(from),
        to: isoOf(Math.min(startOf(rows.at(-1)) + DAY_SECONDS, readAt)),
        totalCents: sumOf(rows, "totalCents"),
        count: sumOf(rows, "count"),
    });
    const older = days.slice(0, -SINGLE_DAYS);
    const spans = days.slice(-SINGLE_DAYS).map(day => spanOf(startOf(day), [day]));
    if (older.length > 0) spans.unshift(spanOf(0, older));
    return JSON.stringify({ from: isoOf(0), to: isoOf(readAt), spans });
};

/** An unfinished import keeps its ranges, and gains one for the days that it had not planned yet. */
const carryOnImport = async (db, seller) => {
    const { id: sellerId, plannedFrom, summaryFrom } = seller;
    if (plannedFrom > FIRST_DAY) {
        const range = { id: "import of the rest", after: FIRST_DAY, before: plannedFrom };
        await db("ranges").insert({ sellerId, reason: "import", ...range });
    }
    const days = await db("summaryDays").where({ sellerId }).orderBy("id");
    await db("imports").insert({
        sellerId,
        readCount: db("sales").where({ sellerId, kind: "sale" }).count(),
        ...(summaryFrom === FIRST_DAY && {
            total: sumOf(days, "units"),
            estimate: estimateOf(seller, days),
        }),
    });
    await db("sellers").where({ id: sellerId }).update({ importState: "reading" });
};

export const up = async db => {
    // knex would rename or drop a column by rebuilding the table, which deletes every row that refers to it.
    const alter = (table, change) => db.raw(`ALTER TABLE ${table} ${change}`);
    for (const table of ["sales", "unreadableSales", "products", "subscribers"]) {
        await alter(table, "RENAME COLUMN readNo TO readSequence");
    }
    await alter("ranges", "RENAME COLUMN purpose TO reason");
    await alter("sellers", "RENAME COLUMN readAt TO polledAt");

    const counted = ["sellerId", "productId", "kind", "isRefunded", "isChargedBack"];
    await db.schema
        .alterTable("sellers", table => {
            // "unplanned", "reading" or "done".
            table.text("importState").notNullable().defaultTo("unplanned");
        })
        .alterTable("sales", table => {
            // Gumroad's key for the page that follows this row, if the row has ended one.
            table.text("nextPageKey");
            table.dropIndex(counted);
            table.index([...counted, "priceCents", "refundedCents"], "product_totals");
        })
        .alterTable("products", table => {
            table.bigInteger("countedCents");
        })
        .alterTable("subscribers", table => {
            table.index(["sellerId", "productId"]);
        })
        .alterTable("ranges", table => {
            table.bigInteger("version").notNullable().defaultTo(0);
            table.bigInteger("dueSince").notNullable().defaultTo(0);
            table.bigInteger("unreadBefore").notNullable().defaultTo(0);
        })
        // A row for each import that is being read.
        .createTable("imports", table => {
            belongsToSeller(table).primary();
            table.integer("readCount").notNullable().defaultTo(0);
            table.integer("total");
            table.text("estimate");
        })
        // The sums that Gumroad's summary had for a day when it was last queued to be read again.
        .createTable("checkedDays", table => {
            belongsToSeller(table);
            table.text("id").notNullable();
            table.primary(["sellerId", "id"]);
            table.integer("units").notNullable();
            table.bigInteger("grossCents").notNullable();
            table.bigInteger("refundedCents").notNullable();
        });

    await db("sellers").where({ completeFrom: 0 }).update({ importState: "done" });
    const importing = db("sellers").where({ importState: "unplanned" }).whereNotNull("plannedFrom");
    for (const seller of await importing) await carryOnImport(db, seller);
    await db("ranges").where({ reason: "reread" }).delete();
    const afterTomorrow = isoOf(Math.floor(Date.now() / 1000) + 2 * DAY_SECONDS).slice(0, 10);
    await db("ranges").whereNull("before").update({ before: afterTomorrow });
    await db("ranges").update({
        unreadBefore: db.raw("unixepoch(before)"),
        dueSince: db("sellers")
            .where({ id: db.ref("ranges.sellerId") })
            .select(db.raw("COALESCE(polledAt, joinedAt)")),
    });

    // Each membership's list now has a last read of its own.
    await db.raw(`
        INSERT INTO catalogReads (sellerId, id, readAt, pages, hasUnreadable, change)
        SELECT whole.sellerId, 'subscribers ' || products.id, readAt, 1, hasUnreadable, whole.change
        FROM catalogReads AS whole JOIN products USING (sellerId)
        WHERE whole.id = 'subscribers' AND isSubscription AND NOT isDeleted`);
    // Members are priced again, from the ledger alone, as each seller's sync starts.
    await db("sellers").update({ areMembersPriced: false });

    await db.schema.dropTable("summaryDays").dropTable("acceptedGaps");
    const unused = ["completeFrom", "plannedFrom", "summaryFrom", "utcOffset"];
    for (const column of [...unused, "rereadBeganOn", "rereadMovedOn", "rereadBefore"]) {
        await alter("sellers", `DROP COLUMN ${column}`);
    }
};

export const down = () => {
    throw new Error("This migration cannot be undone. Restore a backup of DATA_DIR instead.");
};
