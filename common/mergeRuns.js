import pLimit from "p-limit";

/** Runs `job` one at a time. Calls made while it runs share the one run that follows. */
export const mergeRuns = job => {
    const oneAtATime = pLimit(1);
    let next = null;
    return () =>
        (next ??= oneAtATime(() => {
            next = null;
            return job();
        }));
};
