import { create } from 'zustand';

/** Offline means that the API cannot be reached. */
export const useConnection = create(() => ({ offline: false }));

export const useOffline = () => useConnection((connection) => connection.offline);

export const setOffline = (offline) => useConnection.setState({ offline });
