import { accessOf, activePlanOf } from "../Revenue/plans.js";
import { useEntitlement } from "./entitlement.js";
import { useShop } from "./shop.js";

const accessIn = ({ figures }, { entitlement }) =>
    figures && entitlement ? accessOf(activePlanOf(entitlement), figures.month) : "unknown";

export const currentAccess = () => accessIn(useShop.getState(), useEntitlement.getState());

/** "open", "overLimit" or "unknown". Figures and buyers are rendered only when it is "open". */
export const useAccess = () => {
    const entitlements = useEntitlement();
    return useShop(shop => accessIn(shop, entitlements));
};
