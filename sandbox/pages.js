import escape from "escape-html";
import { FAULTS } from "./faults.js";

const STYLE = `
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
    main { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
    fieldset { border: 1px solid #8888; border-radius: 8px; margin: 1rem 0; padding: 1rem; min-width: 0; }
    label { display: block; padding: 0.4rem 0; }
    button, select, input[type="number"] { font: inherit; padding: 0.5rem 1rem; margin: 0.25rem 0; max-width: 100%; }
    [role="status"] { font-weight: 600; }`;

const page = (title, body) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}</style>
<main><h1>${title}</h1>${body}</main></html>`;

const options = (entries, selected) =>
    entries
        .map(([value, label]) => {
            const mark = String(value) === String(selected) ? " selected" : "";
            return `<option value="${escape(value)}"${mark}>${escape(label)}</option>`;
        })
        .join("");

export const problemPage = () =>
    page("An error has occurred", "<p>The client, redirect address or scope is not valid.</p>");

export const salePage = sale =>
    sale
        ? page(
              `Order ${sale.orderId}`,
              `<p>${escape(sale.product.name)}, bought by ${escape(sale.buyer.email)}.</p>
              <p>On Gumroad, this page refunds the sale or resends its receipt. Here, use the <a href="/">sandbox controls</a>.</p>`,
          )
        : page("Page not found", "<p>No sample shop has this sale.</p>");

export const consentPage = shops => {
    const choices = shops.map(
        (shop, place) => `<label>
            <input type="radio" name="shop" value="${escape(shop.key)}"${place ? "" : " checked"}>
            <strong>${escape(shop.name ?? shop.key)}</strong> ${escape(shop.about)}</label>`,
    );
    return page(
        "Gumroad sandbox",
        `<p>Sales Dashboard asks to see your sales. These shops are samples, not real accounts.</p>
        <form method="post"><fieldset><legend>Sign in as</legend>${choices.join("")}</fieldset>
        <button name="decision" value="approve">Approve</button>
        <button name="decision" value="deny">Deny</button></form>`,
    );
};

const shopControls = shop => {
    const products = shop.products.filter(product => product.published && !product.isDeleted);
    return `<form method="post" action="/control/shop"><fieldset>
        <legend>${escape(shop.name ?? shop.key)} (${shop.listed.sales.length} sales)</legend>
        <input type="hidden" name="shop" value="${escape(shop.key)}">
        <label>Product <select name="product">${options(products.map(({ id, name }) => [id, name]))}</select></label>
        <button name="action" value="sale">Make a sale</button>
        <button name="action" value="test">Make a test purchase</button>
        <button name="action" value="refund">Refund the newest sale</button>
        <button name="action" value="trial">Start a free trial</button>
        <button name="action" value="cancel">Cancel a member</button>
        <button name="action" value="end">End a membership now</button>
        <button name="action" value="fail">Fail a member's payment</button>
        <button name="action" value="upgrade">Upgrade a member</button>
        <button name="action" value="downgrade">Downgrade a member</button>
        <button name="action" value="revoke">Revoke the app</button></fieldset></form>`;
};

export const controlPage = (shops, behaviour, outcome = "") => {
    const faults = [["", "none"], ...Object.keys(FAULTS).map(name => [name, name])];
    const copies = [
        [1, "delivered"],
        [0, "lost"],
        [2, "delivered twice"],
    ];
    return page(
        "Sandbox controls",
        `<p role="status">${escape(outcome)}</p>${shops.map(shopControls).join("")}
        <form method="post" action="/control/behaviour"><fieldset><legend>How Gumroad behaves</legend>
        <label>Latency in ms <input type="number" name="latencyMs" min="0" max="60000" value="${behaviour.latencyMs}"></label>
        <label>Fault on every request <select name="fault">${options(faults, behaviour.fault)}</select></label>
        <label>Webhooks are <select name="webhookCopies">${options(copies, behaviour.webhookCopies)}</select></label>
        <button>Apply</button></fieldset></form>`,
    );
};
