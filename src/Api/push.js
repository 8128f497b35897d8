export const registerPush = (request, token) =>
    request("/push/register", { method: "POST", body: { token } });

export const unregisterPush = (request, token) =>
    request("/push/register", { method: "DELETE", body: { token } });
