import { text as readAll } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMailbox } from './mailbox.js';
import { readMessage } from './mime.js';
import { freePort } from './townpick.js';

/** A real SMTP server on loopback that fills a mailbox, and can go down and come back on its port. */
export async function startSmtp() {
    const port = await freePort();
    const mailbox = createMailbox();
    const fullInboxes = new Set();
    let server;

    async function onData(stream, { envelope }, done) {
        const message = readMessage(await readAll(stream));
        for (const { address } of envelope.rcptTo) await mailbox.send({ ...message, to: address });
        done();
    }

    function start() {
        server = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            closeTimeout: 1,
            onRcptTo: ({ address }, session, done) =>
                done(fullInboxes.has(address) ? new Error('Mailbox full') : null),
            onData,
        });
        return new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    }

    await start();
    return {
        mailbox,
        fullInboxes,
        settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Townpick <hello@townpick.test>' },
        start,
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
