import { createClient } from './client.js';
import { createFaultyPayments } from './faultyPayments.js';
import { startServerProcess } from './serverProcess.js';
import { prepareTownpick } from './townpick.js';

/**
 * One database, mailbox and provider, for any number of server processes. `launch` starts one, by
 * default at the address that `guest` and `given` call.
 */
export async function prepareCluster(settings) {
    const { remove, ...townpick } = await prepareTownpick({ settings });
    const payments = createFaultyPayments();
    const servers = [];

    let stopped;
    const stop = () => (stopped ??= Promise.all(servers.map((server) => server.end('SIGKILL'))).then(remove));

    async function launch(ownSettings) {
        const env = { ...townpick.env, ...ownSettings };
        const server = await startServerProcess(env, { mail: townpick.mailbox, payments }).catch(
            async (error) => {
                // A file that fails while it loads never reaches its `after` hook.
                await stop();
                throw error;
            },
        );
        servers.push(server);
        return { ...server, as: ({ token }) => createClient(`http://127.0.0.1:${env.PORT}`, token) };
    }

    return { ...townpick, payments, launch, stop };
}
