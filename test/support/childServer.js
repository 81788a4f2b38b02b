// The entry of a server process whose mail and payments are answered by its parent, so that what it
// sent and charged is still known after it has been killed.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { startServer } from '@townpick/server';
import { serveUntilStopped } from '@townpick/server/bin/serveUntilStopped.js';

const answers = new EventEmitter();
process.on('message', ({ id, ...answer }) => answers.emit(id, answer));
process.on('disconnect', () => process.exit(1));
// Only the server may keep this process alive, so that tests see whether it lets go of everything.
process.channel.unref();

const inParent = (service, method) => async (argument) => {
    const id = randomUUID();
    process.send({ id, service, method, argument });
    const [{ result, failure }] = await once(answers, id);
    if (failure) throw new Error(failure);
    return result;
};

const server = await startServer({
    mail: { send: inParent('mail', 'send') },
    payments: { charge: inParent('payments', 'charge'), refund: inParent('payments', 'refund') },
});
const stopped = serveUntilStopped(server);
process.send({ listening: true });
await stopped;
