import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '@townpick/server/settings.js';

const DEFAULT_PORTS = { PORT: 4000, INBOX_PORT: 4001, APP_PORT: 8081 };

export const ports = Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, process.env[name] || String(port)]),
);

export async function checkPortsAreFree() {
    for (const [name, port] of Object.entries(ports)) {
        const probe = createServer().listen(Number(port));
        await once(probe, 'listening').catch(() => {
            throw new SetupError(`Port ${port} is taken. Stop what is using it, or set ${name} to another.`);
        });
        await once(probe.close(), 'close');
    }
}

/** Where a phone on the same network finds this computer. */
export function lanAddress() {
    const found = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
    const address = process.env.LAN_ADDRESS || found?.address;
    if (!address)
        throw new SetupError(
            "This computer has no LAN address. Join the phone's network, or set LAN_ADDRESS.",
        );
    return address;
}
