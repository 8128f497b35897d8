export const fetchAuthConfig = request => request("/auth/config");

export const createSession = (request, grant) =>
    request("/auth/session", { method: "POST", body: grant });

export const deleteSession = request => request("/auth/session", { method: "DELETE" });
