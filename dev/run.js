import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '@townpick/server/bin/runCommand.js';
import { migrate } from '@townpick/server/db/migrate.js';
import { readSettings } from '@townpick/server/settings.js';
import { loadSampleDataOnce } from './sample/load.js';
import { LOGINS } from './sample/people.js';
import { checkPortsAreFree, lanAddress, ports } from './setup/addresses.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './setup/database.js';
import { EXPO_CLI, EXPO_ENV } from './setup/expo.js';

function environmentFor(host, onLan) {
    const apiUrl = `http://${host}:${ports.PORT}`;
    return {
        LOG_LEVEL: 'warn',
        ...process.env,
        ...ports,
        ...EXPO_ENV,
        DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
        // The database outlives a checkout, so the pictures that it names must too.
        MEDIA_DIR: process.env.MEDIA_DIR || join(homedir(), '.townpick-dev'),
        HOST: onLan ? '0.0.0.0' : 'localhost',
        PUBLIC_URL: apiUrl,
        CORS_ORIGINS: [host, 'localhost', '127.0.0.1']
            .map((name) => `http://${name}:${ports.APP_PORT}`)
            .join(),
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
    };
}

/** Runs the commands until one ends or we are told to stop, and then ends them all. */
async function runTogether(commands, env) {
    const children = commands.map((args) =>
        spawn(process.execPath, args, {
            cwd: import.meta.dirname,
            env,
            stdio: ['ignore', 'inherit', 'inherit'],
        }),
    );
    const stopAll = () => children.forEach((child) => child.kill());
    process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
    const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
    process.exitCode = exitCode ?? 0;
    stopAll();
}

await runCommand(async () => {
    const onLan = process.argv.includes('--lan');
    const host = onLan ? lanAddress() : 'localhost';
    const env = environmentFor(host, onLan);
    const settings = readSettings(env, { needsSmtp: false });

    await checkPortsAreFree();
    await createDatabaseIfMissing(settings.databaseUrl);
    await migrate(settings.databaseUrl);
    await loadSampleDataOnce(settings);

    console.log(`
Townpick is starting. Ctrl-C stops it.

  App    http://${host}:${ports.APP_PORT}${onLan ? `  (in Expo Go: exp://${host}:${ports.APP_PORT})` : ''}
  API    ${settings.publicUrl}
  Inbox  http://127.0.0.1:${ports.INBOX_PORT}

Sign in as ${Object.values(LOGINS)
        .map(({ email }) => email)
        .join(', ')} or any new address.
The code arrives in the inbox, and here.
`);
    await runTogether(
        [
            ['--watch', '--watch-preserve-output', 'server/index.js'],
            [EXPO_CLI, 'start', '--go', onLan ? '--lan' : '--localhost', '--port', ports.APP_PORT],
        ],
        env,
    );
});
