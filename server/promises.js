import { setImmediate as letOthersRun } from "node:timers/promises";
import pLimit from "p-limit";

/** Makes a line for writes that come by the dozen. SQLite blocks the server, so other work runs between them. */
export const createTurns = () => {
    const oneAtATime = pLimit(1);
    return write => oneAtATime(() => letOthersRun().then(write));
};

/** Whether `work` ended within `ms`. It goes on either way; a failure in time is thrown. */
export const endsWithin = (ms, work) => {
    let timer;
    const late = new Promise(resolve => (timer = setTimeout(resolve, ms, false)));
    return Promise.race([work.then(() => true), late]).finally(() => clearTimeout(timer));
};

/** Like Promise.all, but fails only once all have ended, so that nothing is left running. */
export const allEnded = async work => {
    await Promise.allSettled(work);
    return Promise.all(work);
};
