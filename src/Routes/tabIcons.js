/** The tabs in their order, each with its icon. */
export const TAB_ICONS = {
    Dashboard: "view-dashboard-outline",
    Transactions: "receipt-text-outline",
    Products: "package-variant",
    Settings: "cog-outline",
};

export const testIdOfTab = name => `tab-${name.toLowerCase()}`;
