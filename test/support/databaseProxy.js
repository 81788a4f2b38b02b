import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { withConnection } from '@townpick/server/db/connection.js';

const addressOf = ({ host, port }) =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };

/** A way to a database that can be cut, dropping every connection and each new one until it is restored. */
export async function startDatabaseProxy(databaseUrl) {
    const database = await withConnection(databaseUrl, addressOf);
    const sockets = new Set();
    let isCut = false;

    const proxy = createServer({ noDelay: true }, (socket) => {
        if (isCut) return socket.destroy();
        sockets.add(socket);
        pipeline(socket, connect({ ...database, noDelay: true }), socket, () => sockets.delete(socket));
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${proxy.address().port}`;
    url.searchParams.delete('host');

    return {
        url: url.href,
        cut() {
            isCut = true;
            for (const socket of sockets) socket.destroy();
        },
        /** Resolves, while cut, once that many more connections have been tried. */
        async turnsAway(count) {
            for (let tried = 0; tried < count; tried++)
                await once(proxy, 'connection', { signal: AbortSignal.timeout(30_000) });
        },
        restore: () => void (isCut = false),
        close: () => void proxy.close(),
    };
}
