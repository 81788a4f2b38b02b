const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel's import transform, which React Native itself uses, makes 250 kB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

// These are compiled into the app, and Metro's cache would otherwise keep an earlier build's values.
config.cacheVersion = [
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    process.env.EXPO_PUBLIC_SENTRY_DSN,
].join();

module.exports = config;
