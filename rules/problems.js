/** Keeps the entries that hold a message, so a list of checks reads as `field: isWrong && 'Why'`. */
export const problemsIn = (checks) =>
    Object.fromEntries(Object.entries(checks).filter(([, message]) => message));
