const DAY_MS = 24 * 60 * 60 * 1000;

export const instantIn = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

// Days count from when the run began, so that a test which crosses midnight still means the same day.
const BEGAN = Date.now();

export const dayIn = (days) => new Date(BEGAN + days * DAY_MS).toISOString().slice(0, 10);
