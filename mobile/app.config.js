const { version } = require('./package.json');

const BRAND = '#0066E6';
const APP_ID = 'app.townpick';

if (process.env.NODE_ENV === 'production' && !/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
        'Set EXPO_PUBLIC_API_URL to the address of the Townpick API, like https://api.example.com.',
    );
}

module.exports = {
    name: 'Townpick',
    slug: 'townpick',
    scheme: 'townpick',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
        package: APP_ID,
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
    ],
};
