import { QueryClient } from "@tanstack/react-query";
import { showToast } from "./toasts.js";

const RETRIES = 3;

/** React Query owns the retries, after 2, 4 and 8 seconds, and keeps nothing that it fetches. */
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: "always",
            gcTime: 0,
            refetchOnWindowFocus: false,
            retry: (failures, error) => Boolean(error.isRetryable) && failures < RETRIES,
            retryDelay: failures => 2000 * 2 ** failures,
        },
    },
});

// It also wakes a retry that paused while the page was hidden.
queryClient.mount();

let steps = 0;

/** Runs one step of a sync with those retries. `onRetry` hears each fault that will be tried again. */
export const retrying = (step, onRetry) => {
    const { retry, retryDelay } = queryClient.getDefaultOptions().queries;
    return queryClient.fetchQuery({
        queryKey: ["sync", steps++],
        queryFn: step,
        retry: (failures, error) => {
            if (!retry(failures, error)) return false;
            showToast(`Couldn't sync. Retrying in ${retryDelay(failures) / 1000} s…`);
            onRetry(error);
            return true;
        },
    });
};
