// What verification and curation promise, with no database: the oracle of the model-based test.
// A vendor or an offer is a subject, with the version that was `approved` and the one being worked on.
import { isDeepStrictEqual } from 'node:util';

export const newSubject = (working) => ({
    working,
    approved: null,
    live: false,
    pending: false,
    suspended: false,
});

export const isSelling = (vendor) => vendor.live && !vendor.suspended;

const mayBeReviewed = (subject, vendor) => (subject === vendor ? !vendor.suspended : isSelling(vendor));
const needsReview = ({ live, working, approved }) => !live || !isDeepStrictEqual(working, approved);
const OFF_THE_APP = { live: false, pending: false };

/** Each gives what changes in its subject, or false where the server must refuse. */
export const MOVES = {
    edit(subject, vendor, fields) {
        const working = { ...subject.working, ...fields };
        return { working, pending: subject.pending && isDeepStrictEqual(working, subject.working) };
    },
    submit: (subject, vendor) => mayBeReviewed(subject, vendor) && needsReview(subject) && { pending: true },
    approve: (subject, vendor) =>
        subject.pending &&
        mayBeReviewed(subject, vendor) && { approved: subject.working, live: true, pending: false },
    approveEarlier: () => false,
    decline: (subject) => subject.pending && { pending: false },
    suspend: (vendor) => !vendor.suspended && { suspended: true },
    reinstate: (vendor) => vendor.suspended && { suspended: false },
    revoke: (vendor) => vendor.live && OFF_THE_APP,
    takeDown: (offer) => offer.live && OFF_THE_APP,
    archive: () => OFF_THE_APP,
    restock: () => ({}),
};
