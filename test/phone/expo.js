import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI, EXPO_ENV } from '@townpick/dev/setup/expo.js';

export const MOBILE = new URL('../../mobile/', import.meta.url);

// Nothing from the developer's shell or .env file decides what is built.
const NO_SETTINGS = {
    EXPO_NO_DOTENV: '1',
    NODE_ENV: undefined,
    EXPO_PUBLIC_API_URL: undefined,
    EXPO_PUBLIC_MAPBOX_TOKEN: undefined,
    EXPO_PUBLIC_SENTRY_DSN: undefined,
    SENTRY_PROJECT: undefined,
};

/** Runs an Expo command on the production app. It rejects, with `stderr`, if the command fails. */
export const runExpo = (args, settings) =>
    promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
        cwd: MOBILE,
        env: { ...process.env, ...EXPO_ENV, ...NO_SETTINGS, ...settings },
    });
