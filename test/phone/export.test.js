import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { runExpo } from './expo.js';

const LARGEST_ANDROID_EXPORT = 7_500_000;
const SETTINGS = { EXPO_PUBLIC_API_URL: 'https://api.townpick.example' };

const scratch = mkdtempSync(join(tmpdir(), 'townpick-export-'));
after(() => rmSync(scratch, { recursive: true }));

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

async function exportFor(platform, ...options) {
    const folder = mkdtempSync(join(scratch, platform));
    await runExpo(
        ['export', '--platform', platform, '--output-dir', folder, '--max-workers', '2', ...options],
        SETTINGS,
    );
    return { folder, bundle: readJson(folder, 'metadata.json').fileMetadata[platform].bundle };
}

for (const platform of ['ios', 'android']) {
    test(`the app compiles to Hermes bytecode for ${platform}, from mobile/ and rules/ alone`, async () => {
        const { folder, bundle } = await exportFor(platform, '--source-maps');
        const { sources } = readJson(folder, `${bundle}.map`);
        const topFolders = sources.filter((path) => path.startsWith('/')).map((path) => path.split('/')[1]);

        assert.match(bundle, /\.hbc$/);
        assert.ok(readFileSync(join(folder, bundle)).includes(SETTINGS.EXPO_PUBLIC_API_URL));
        assert.ok(sources.includes('/mobile/index.js'));
        assert.deepEqual(new Set(topFolders), new Set(['mobile', 'rules', 'node_modules']));
    });
}

test('the Android export, bytecode and assets together, is at most 7.5 MB', async (context) => {
    // Without source maps, the bytecode also holds the debug tables, so this is the larger case.
    const { folder } = await exportFor('android');
    const bytes = readdirSync(folder, { recursive: true })
        .map((path) => statSync(join(folder, path)))
        .filter((entry) => entry.isFile())
        .reduce((sum, { size }) => sum + size, 0);

    context.diagnostic(`${bytes} bytes`);
    assert.ok(bytes <= LARGEST_ANDROID_EXPORT, `The export is ${bytes} bytes`);
});

const PRODUCTION_BUILDS = {
    'an export': ['export', '--output-dir', join(scratch, 'refused')],
    // Xcode and Gradle run this command.
    'a release build': [
        'export:embed',
        '--platform',
        'android',
        '--dev',
        'false',
        '--bundle-output',
        join(scratch, 'refused.js'),
    ],
};
const BAD_ADDRESSES = { 'no API address': undefined, 'a plain http address': 'http://api.townpick.example' };

for (const [build, command] of Object.entries(PRODUCTION_BUILDS)) {
    for (const [problem, address] of Object.entries(BAD_ADDRESSES)) {
        test(`${build} with ${problem} fails, and says what to set`, () =>
            assert.rejects(runExpo(command, { EXPO_PUBLIC_API_URL: address }), {
                stderr: /Set EXPO_PUBLIC_API_URL to the https address of the Townpick API/,
            }));
    }
}
