import { useEffect, useState } from "react";
import { useSync } from "../../stores/sync.js";

const LATE_AFTER_MS = 8000;

/**
 * How the wait for something of the sale with this `id` is going: "loading", "offline", or "late" once
 * it has taken too long to promise anything. Null without an `id`.
 */
export const useWait = id => {
    const isOffline = useSync(({ problem }) => problem?.cause === "offline");
    const [lateId, setLateId] = useState(null);
    useEffect(() => {
        if (!id) return undefined;
        const timer = setTimeout(() => setLateId(id), LATE_AFTER_MS);
        return () => clearTimeout(timer);
    }, [id]);
    if (!id) return null;
    if (isOffline) return "offline";
    return lateId === id ? "late" : "loading";
};
