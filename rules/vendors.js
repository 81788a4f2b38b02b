import { problemsIn } from './problems.js';

export const VENDOR_STATES = ['unsubmitted', 'waiting', 'declined', 'verified', 'revoked', 'suspended'];

const FIELDS_BEHIND_CHECK = {
    registration: ['name', 'legalName', 'registrationNumber', 'documents'],
    address: ['address', 'lat', 'lng', 'cityId'],
    phone: ['phone'],
};

export const VENDOR_CHECKS = Object.keys(FIELDS_BEHIND_CHECK);

/** The checks that a verified vendor's edit repeats. */
export const checksRepeatedBy = (changedFields) =>
    VENDOR_CHECKS.filter((check) =>
        FIELDS_BEHIND_CHECK[check].some((field) => changedFields.includes(field)),
    );

/** What keeps a profile from being sent for review, by field. */
export const profileProblems = (profile) =>
    problemsIn({
        address: !profile.address && 'Enter your street address.',
        phone: !profile.phone && 'Enter a phone number that we can call.',
        legalName: !profile.legalName && 'Enter the legal name of the business.',
        registrationNumber: !profile.registrationNumber && 'Enter the registration number.',
        documents: profile.documents.length === 0 && 'Add a photo of a registration document.',
    });
