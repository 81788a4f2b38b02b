// Builds the real app for `ios` or `android`, against the API that `npm run dev -- --lan` serves.
import { spawnSync } from 'node:child_process';
import { runCommand } from '@townpick/server/bin/runCommand.js';
import { lanAddress, ports } from './setup/addresses.js';
import { EXPO_CLI } from './setup/expo.js';

const [platform, ...options] = process.argv.slice(2);
const bundlerPort = String(Number(ports.APP_PORT) + 1);

await runCommand(() => {
    process.exitCode = spawnSync(
        process.execPath,
        [EXPO_CLI, `run:${platform}`, '--port', bundlerPort, ...options],
        {
            cwd: new URL('../mobile', import.meta.url),
            env: { EXPO_PUBLIC_API_URL: `http://${lanAddress()}:${ports.PORT}`, ...process.env },
            stdio: 'inherit',
        },
    ).status;
});
