import { useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { fetchAuthConfig } from "../Api/auth.js";
import { useSync } from "./sync.js";
import { reportingFailure } from "./toasts.js";

const originOf = url => url.match(/^https?:\/\/[^/]+/)[0];

/** The function that opens a sale's page on the Gumroad that the backend is set to use. */
export const useOpenInGumroad = () => {
    const sync = useSync(state => state.sync);
    // Asked for ahead of the tap, as a browser blocks a window that opens long after one.
    const { data, refetch } = useQuery({
        queryKey: ["authConfig"],
        queryFn: () => fetchAuthConfig(sync.request),
        enabled: sync !== null,
        gcTime: Infinity,
    });
    return reportingFailure("Couldn't open Gumroad. Check your connection.", async ({ id }) => {
        const { authorizationUrl } = data ?? (await refetch({ throwOnError: true })).data;
        await Linking.openURL(
            `${originOf(authorizationUrl)}/customers/sale/${encodeURIComponent(id)}`,
        );
    });
};
