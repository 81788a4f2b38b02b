// Stand-ins for the native parts that every screen needs. Where a library ships its own, that is used.
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-video', () => jest.requireActual('./video'));

// Mapbox has this event on both platforms, but not in its stand-in.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';
