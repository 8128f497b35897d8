// Runs in the service worker. Hands a tapped alert to an open page, or opens one at that sale.
const openSale = async saleId => {
    const [page] = await self.clients.matchAll({ type: "window" });
    if (!page) return self.clients.openWindow(`/app/sales/${encodeURIComponent(saleId ?? "")}`);
    page.postMessage({ tapped: { saleId } });
    return page.focus();
};

self.addEventListener("notificationclick", event => {
    event.notification.close();
    event.waitUntil(openSale(event.notification.data.saleId));
});
