import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store that the device keeps. A change to its shape needs a new `version` and a `migrate`. */
export const createKeptStore = (name, initial, options) =>
    create(
        persist(() => initial, {
            name,
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
            ...options,
        }),
    );
