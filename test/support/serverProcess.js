import { fork } from 'node:child_process';
import { once } from 'node:events';

const ENTRY = new URL('./childServer.js', import.meta.url);

/** Starts the server as a process of its own, which calls back here for `services.mail` and `.payments`. */
export async function startServerProcess(env, services) {
    const child = fork(ENTRY, { env: { ...process.env, ...env }, execArgv: [], silent: true });
    const ended = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

    async function answer({ id, service, method, argument }) {
        const outcome = await services[service][method](argument).then(
            (result) => ({ result }),
            (error) => ({ failure: error.message }),
        );
        // The callback takes the error of answering a process that has been killed meanwhile.
        child.send({ id, ...outcome }, () => {});
    }

    await new Promise((resolve, reject) => {
        child.on('message', (message) => (message.listening ? resolve() : answer(message)));
        ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
    });

    return {
        output: () => output,
        /** Sends a signal, and gives the exit code once the process has ended. */
        async end(signal) {
            child.kill(signal);
            const [code] = await ended;
            return code;
        },
    };
}
