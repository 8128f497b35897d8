import { QueryClient } from "@tanstack/react-query";

/** Screens read the cache through queries, which stay fresh until the sync says that it has written. */
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            networkMode: "always",
            staleTime: Infinity,
            gcTime: 0,
            retry: false,
            structuralSharing: false,
        },
    },
});

/** The Dashboard's figures depend on the state as well as on `lists`, so they are always read again. */
export const readAgain = (lists = []) => {
    queryClient.invalidateQueries({ queryKey: ["figures"], refetchType: "all" });
    for (const list of lists) queryClient.invalidateQueries({ queryKey: [list] });
};
