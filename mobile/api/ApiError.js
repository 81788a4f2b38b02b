const NO_ANSWER = {
    offline: "Can't reach Townpick. Check your connection.",
    timeout: 'Townpick is taking too long to answer.',
};

/** A call that failed. `status` is missing where the API gave no answer. */
export class ApiError extends Error {
    constructor({ status, code, message = NO_ANSWER[code], fields, call }) {
        super(message);
        Object.assign(this, { status, code, fields, call });
    }

    /** Whether the server may have acted on the call all the same. */
    get outcomeUnknown() {
        return !this.status || this.status >= 500;
    }
}
