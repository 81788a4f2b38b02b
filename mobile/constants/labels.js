// How each of the API's fixed values reads and looks.

export const PAYMENT_LABELS = {
    cash: { label: 'Cash', icon: 'cash-outline' },
    online: { label: 'Online', icon: 'card-outline' },
    partial: { label: 'Partial', icon: 'pie-chart-outline' },
};

export const PAYMENT_OPTIONS = Object.entries(PAYMENT_LABELS).map(([value, look]) => ({ value, ...look }));

export const BOOKING_STATUS_TAGS = {
    pending: { label: 'Pending', icon: 'time', tone: 'pending' },
    confirmed: { label: 'Confirmed', icon: 'checkmark-circle', tone: 'confirmed' },
    delivered: { label: 'Delivered', icon: 'cube', tone: 'brand' },
    completed: { label: 'Completed', icon: 'checkmark-done', tone: 'brand' },
    cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'danger' },
};

export const VENDOR_STATE_TAGS = {
    waiting: { label: 'Waiting', icon: 'time', tone: 'pending' },
    verified: { label: 'Verified', icon: 'checkmark-circle', tone: 'verified' },
    suspended: { label: 'Suspended', icon: 'ban', tone: 'danger' },
    declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
    revoked: { label: 'Revoked', icon: 'remove-circle', tone: 'danger' },
    unsubmitted: { label: 'Not submitted', icon: 'create', tone: 'neutral' },
};

/** `proof` is what shoppers are told, and `task` what an admin ticks. */
export const CHECK_LABELS = {
    registration: {
        label: 'Business registration',
        icon: 'document-text-outline',
        proof: 'Matches the public register',
        task: 'Registration matches the public register',
    },
    address: {
        label: 'Address',
        icon: 'location-outline',
        proof: 'Trades at its listed address',
        task: 'The business trades at this address',
    },
    phone: {
        label: 'Phone',
        icon: 'call-outline',
        proof: 'Answered on the listed number',
        task: 'The business answered on this phone',
    },
    price: { label: 'Price', task: 'The price and saving are honest' },
    content: { label: 'Content', task: 'The pictures and text match' },
    terms: { label: 'Terms', task: 'The terms are clear' },
};
