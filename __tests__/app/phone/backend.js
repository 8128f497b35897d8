import { fork } from "node:child_process";

let child;
let calls = 0;

export const startProcess = () => {
    child = fork("__tests__/support/stackProcess.js", { execArgv: [] });
};

export const stopProcess = () => child.kill();

/** Calls a function of support/stackProcess.js, which runs the real backend and the sandbox. */
export const backend = (name, value) =>
    new Promise(resolve => {
        const id = calls++;
        const onMessage = message => {
            if (message.id !== id) return;
            child.off("message", onMessage);
            resolve(message.result);
        };
        child.on("message", onMessage).send({ id, name, value });
    });
