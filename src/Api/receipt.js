/** The backend's copy of the seller's receipt, or null. */
export const fetchReceipt = async request => (await request("/receipt")).receipt;

export const saveReceipt = (request, receipt) =>
    request("/receipt", { method: "PUT", body: { receipt } });
