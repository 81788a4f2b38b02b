import { startServer } from '@townpick/server';
import { runCommand } from '@townpick/server/bin/runCommand.js';
import { startInbox } from './inbox.js';
import { createTestPayments } from './testPayments.js';

await runCommand(() =>
    startServer({ mail: startInbox(process.env.INBOX_PORT), payments: createTestPayments() }),
);
