// A browser has no keychain. The page's content security policy is what keeps other scripts out.

export class KeychainIsLocked extends Error {}

const keyOf = name => `sales-dashboard.${name}`;

export const readSecret = async name => localStorage.getItem(keyOf(name));

export const writeSecret = async (name, secret) => localStorage.setItem(keyOf(name), secret);

export const removeSecret = async name => localStorage.removeItem(keyOf(name));
