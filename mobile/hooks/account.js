import { updateUser, useUser } from '../stores/session';
import { useChange, useServerData } from './serverData';

/** Keeps the stored user up to date, above all their role. */
export function useFreshProfile() {
    async function read(api) {
        const user = await api.accounts.getProfile();
        updateUser(user);
        return user;
    }
    useServerData(['profile'], read, { enabled: Boolean(useUser()) });
}

export const useSaveProfile = () =>
    useChange((api, changes) => api.accounts.updateProfile(changes), {
        onSuccess: updateUser,
        done: 'Profile saved',
    });

export const useAddresses = () =>
    useServerData(['addresses'], (api) => api.accounts.listAddresses(), { enabled: Boolean(useUser()) });

export const useSaveAddress = (id) =>
    useChange((api, fields) => api.accounts.saveAddress(id, fields), { done: 'Address saved' });

export const useRemoveAddress = () =>
    useChange((api, id) => api.accounts.removeAddress(id), { done: 'Address removed' });
