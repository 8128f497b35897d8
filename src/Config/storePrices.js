// The local store's sample prices, in USD cents. Nothing is ever charged.
export const STORE_PRODUCTS = [
    { planId: "launch", priceCents: 299, isSubscription: true },
    { planId: "growth", priceCents: 599, isSubscription: true },
    { planId: "indie", priceCents: 999, isSubscription: true },
    { planId: "lifetime", priceCents: 14_900, isSubscription: false },
];
