import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENV } from '@townpick/dev/setup/expo.js';

export const APP_FOLDER = join(import.meta.dirname, '../../.output/web');

/** Each test has a server of its own, whose address takes this one's place as the app is served. */
export const API_PLACEHOLDER = 'API-ADDRESS-OF-THIS-TEST';

export default function exportApp() {
    execFileSync(
        process.execPath,
        [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', APP_FOLDER, '--max-workers', '2'],
        {
            cwd: join(import.meta.dirname, '../../../dev'),
            env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: API_PLACEHOLDER },
        },
    );
}
