const DAY_MS = 24 * 60 * 60 * 1000;

export const instantIn = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

export const dayIn = (days) => instantIn(days).slice(0, 10);
