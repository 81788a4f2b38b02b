const { version } = require('./package.json');

const BRAND = '#0066E6';
const APP_ID = 'app.townpick';

const describeApp = () => ({
    name: 'Townpick',
    slug: 'townpick',
    scheme: 'townpick',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    primaryColor: BRAND,
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // Townpick never asks for this, but the system's event editor can on iOS 16.
            NSContactsUsageDescription:
                'Your calendar suggests people to invite when you add a Townpick booking to it.',
        },
    },
    android: {
        package: APP_ID,
        // The bookings kept for offline use hold names, phones and addresses.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            monochromeImage: './assets/mark.png',
            backgroundColor: BRAND,
        },
        // Libraries ask for these. The system's photo picker and event editor need none of them.
        blockedPermissions: [
            'READ_CALENDAR',
            'WRITE_CALENDAR',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
        ].map((name) => `android.permission.${name}`),
    },
    plugins: [
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Townpick uses your location to find your city, or to put your business on the map.',
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        [
            'expo-calendar',
            {
                calendarPermission: 'Townpick adds a booking to your calendar when you ask it to.',
                // From iOS 17 the event editor needs no access, and this pair declares none.
                writeOnlyAccess: true,
                writeOnlyCalendarPermission: false,
                remindersPermission: false,
            },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: 'Townpick uploads the photos and videos that you choose for your business.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        '@rnmapbox/maps',
        ...sourceMapUpload(),
    ],
});

/** Released apps refuse plain http, so a build with such an address could never reach the API. */
function checkApiUrl() {
    if (/^https:\/\/./.test(process.env.EXPO_PUBLIC_API_URL)) return;
    throw new Error(
        'Set EXPO_PUBLIC_API_URL to the https address of the Townpick API, like https://api.example.com.',
    );
}

/** This plugin uploads a release's source maps, and fails the build if it has nowhere to send them. */
function sourceMapUpload() {
    const target = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
    return target.project ? [['@sentry/react-native/expo', target]] : [];
}

// A function, because `expo export` loads this file before it sets NODE_ENV and reads .env.
module.exports = () => {
    if (process.env.NODE_ENV === 'production') checkApiUrl();
    return describeApp();
};
