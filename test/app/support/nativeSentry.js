// Stands in for the native half of Sentry, which sends what the real JavaScript client hands it.
// Import this before Sentry.
import { Buffer } from 'node:buffer';
import { NativeModules } from 'react-native';

export const nativeSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeDeviceContexts: jest.fn(async () => null),
    fetchNativeRelease: async () => ({ id: 'app.townpick', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    addBreadcrumb: jest.fn(),
    disableNativeFramesTracking() {},
    setUser() {},
    setTag() {},
    setExtra() {},
    setContext() {},
};

NativeModules.RNSentry = nativeSentry;

// Without Hermes to track rejections, Sentry would replace Promise.
export const hermes = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
globalThis.HermesInternal = hermes;

export const sentEnvelopes = () =>
    nativeSentry.captureEnvelope.mock.calls.map(([envelope]) => Buffer.from(envelope, 'base64').toString());

/** An envelope's lines are its header, its item's header, and the item. */
export const sentEvents = () => sentEnvelopes().map((envelope) => JSON.parse(envelope.split('\n')[2]));
