import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { updateUser } from '../stores/session';
import { BLANK_OFFER, toOfferEdits } from '../utils/offerForm';
import { changedValues, formValuesOf, useLeaveGuard } from './forms';
import { useChange } from './serverData';

/** A form over something that is saved as a working copy, and then sent for review. */
function useReviewedEditor(initial, { blank, save, send }) {
    const [saved, setSaved] = useState(initial);
    const form = useForm({ defaultValues: formValuesOf(initial, blank) });
    const saving = useChange((api, changes) => save(api, saved?.id, changes));
    const sending = useChange(send, { done: 'Sent for review' });

    async function saveChanges() {
        const result = await saving.run(changedValues(form));
        setSaved(result);
        form.reset(formValuesOf(result, blank), { keepFieldsRef: true, keepIsSubmitted: true });
        return result;
    }

    return {
        form,
        saved,
        save: saveChanges,
        saveAndSend: async () => sending.run((await saveChanges()).id),
        busy: saving.busy || sending.busy,
        leave: useLeaveGuard(form),
    };
}

// prettier-ignore
const BLANK_PROFILE = {
    name: '', categoryId: null, cityId: null, description: '', logoUrl: null, coverUrl: null, media: [],
    phone: '', email: '', website: '', facebook: '', instagram: '', tiktok: '', address: '', lat: null, lng: null,
    legalName: '', registrationNumber: '', documents: [],
};

async function saveProfile(api, id, changes) {
    if (id) return api.vendor.updateProfile(changes);
    const vendor = await api.vendor.apply(changes);
    updateUser({ id: vendor.ownerId, role: 'vendor' });
    return vendor;
}

export const useProfileEditor = (vendor) =>
    useReviewedEditor(vendor, {
        blank: BLANK_PROFILE,
        save: saveProfile,
        send: (api) => api.vendor.submitProfile(),
    });

export const useOfferEditor = (offer) =>
    useReviewedEditor(offer, {
        blank: BLANK_OFFER,
        save: (api, id, changes) =>
            api.vendor.saveOffer(id, toOfferEdits(id ? changes : { type: BLANK_OFFER.type, ...changes })),
        send: (api, id) => api.vendor.submitOffer(id),
    });
