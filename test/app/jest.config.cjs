const SCRIPTS = '\\.[jt]sx?$';

function projectFor(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [transformer, babelOptions] = preset.transform[SCRIPTS];
    const [reactNativeSetup, expoSetup] = preset.setupFiles;
    return {
        ...preset,
        rootDir: __dirname,
        transform: {
            ...preset.transform,
            [SCRIPTS]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
        },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('@sentry/react-native', '@sentry|@rnmapbox|@shopify/flash-list'),
        ),
        setupFiles: [
            reactNativeSetup,
            // A phone's XMLHttpRequest, FormData and AbortSignal, which Expo then adds to.
            'react-native/Libraries/Core/setUpXHR',
            expoSetup,
            'react-native-gesture-handler/jestSetup',
            '@rnmapbox/maps/setup-jest',
        ],
        setupFilesAfterEnv: ['./support/nativeParts.js', './support/strictConsole.js'],
        fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'performance'] },
        clearMocks: true,
    };
}

// With a cold cache, a file's first test also waits for React Native to be compiled.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
