// Runs in the service worker. A page comes from the server when it answers, so that a new release
// shows on the first visit, and otherwise from the copy that was installed.
const APP_PAGE = /^\/($|app\/|auth\/callback)/;
const LONGEST_WAIT_MS = 2000;

const loadPage = async request => {
    const fresh = fetch(request);
    const late = new Promise(resolve => setTimeout(resolve, LONGEST_WAIT_MS));
    const response = await Promise.race([fresh, late]).catch(() => null);
    // A proxy answers 502 while the server behind it is down.
    if (response?.status < 500) return response;
    return (await caches.match("/index.html", { ignoreSearch: true, ignoreVary: true })) ?? fresh;
};

self.addEventListener("fetch", event => {
    const { request } = event;
    if (request.mode === "navigate" && APP_PAGE.test(new URL(request.url).pathname)) {
        event.respondWith(loadPage(request));
    }
});
