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
