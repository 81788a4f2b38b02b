import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MOBILE, runExpo } from './expo.js';

const BRAND = '#0066E6';

async function introspect(settings) {
    const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], settings);
    return JSON.parse(stdout);
}

function pngSize(path) {
    const header = readFileSync(new URL(path, MOBILE));
    return [header.readUInt32BE(16), header.readUInt32BE(20)];
}

const config = await introspect();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const androidColor = (name) => android.colors.resources.color.find(({ $ }) => $.name === name)._;
const optionsOf = ({ plugins }, plugin) => plugins.find(([name]) => name === plugin)?.[1];

test('the app has its name and identifiers', () => {
    assert.equal(ios.infoPlist.CFBundleDisplayName, 'Townpick');
    assert.equal(android.strings.resources.string.find(({ $ }) => $.name === 'app_name')._, 'Townpick');
    assert.equal(config.ios.bundleIdentifier, 'app.townpick');
    assert.equal(config.android.package, 'app.townpick');
});

test('townpick:// links open the app', () => {
    const androidLinks = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);

    assert.ok(androidLinks.some(({ $ }) => $['android:scheme'] === 'townpick'));
    assert.ok(ios.infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('townpick')));
});

test('the icon and the adaptive icon have the size that the stores ask for', () => {
    const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;

    for (const path of [config.icon, foregroundImage, monochromeImage])
        assert.deepEqual(pngSize(path), [1024, 1024]);
    assert.equal(androidColor('iconBackground'), BRAND);
});

test('the splash screen shows the mark on the brand colour', () => {
    assert.deepEqual(pngSize(optionsOf(config, 'expo-splash-screen').image), [1024, 1024]);
    assert.equal(androidColor('splashscreen_background'), BRAND);
    assert.equal(ios.splashScreenStoryboard.document.resources[0].image[0].$.name, 'SplashScreenLogo');
});

test('iOS declares only the permissions in use, each with a reason of our own', () => {
    // The development launcher adds this one, and removes it from a release.
    const { NSLocalNetworkUsageDescription, ...released } = ios.infoPlist;
    const reasons = Object.entries(released).filter(([key]) => key.endsWith('UsageDescription'));

    assert.deepEqual(reasons.map(([key]) => key).sort(), [
        'NSCalendarsUsageDescription',
        'NSContactsUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
    for (const [, reason] of reasons) assert.match(reason, /Townpick .+\.$/);
    assert.equal(released.UIBackgroundModes, undefined);
    assert.deepEqual(ios.entitlements, {});
});

test('Android declares only the permissions in use, and removes those that libraries add', () => {
    const permissions = (mark) =>
        manifest['uses-permission']
            .filter(({ $ }) => $['tools:node'] === mark)
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
            .sort();

    assert.deepEqual(permissions(undefined), [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'VIBRATE',
    ]);
    assert.deepEqual(permissions('remove'), [
        'CAMERA',
        'READ_CALENDAR',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_CALENDAR',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test("Android keeps the app's data out of cloud backups", () => {
    assert.equal(application.$['android:allowBackup'], 'false');
});

test('a build uploads source maps only where a Sentry project is named', async () => {
    const plugin = '@sentry/react-native/expo';
    const withSentry = await introspect({ SENTRY_ORG: 'townpick', SENTRY_PROJECT: 'app' });

    assert.equal(optionsOf(config, plugin), undefined);
    assert.deepEqual(optionsOf(withSentry, plugin), { organization: 'townpick', project: 'app' });
});
