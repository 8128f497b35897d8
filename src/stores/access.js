import { accessOf, activePlanOf } from "../Revenue/plans.js";
import { useEntitlement } from "./entitlement.js";
import { useFigures } from "./records.js";

export const accessTo = (figures, { entitlement }) =>
    figures && entitlement ? accessOf(activePlanOf(entitlement), figures.month) : "unknown";

/** "open", "overLimit" or "unknown". Figures and buyers are rendered only when it is "open". */
export const useAccess = () => {
    const entitlements = useEntitlement();
    return useFigures(figures => accessTo(figures, entitlements)) ?? "unknown";
};
