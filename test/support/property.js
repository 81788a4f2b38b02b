import fc from 'fast-check';

export const SEED = 20270107;

/** Checks a property on the same generated values in every run. */
export const forAll = (...arbitrariesAndCheck) =>
    fc.assert(fc.property(...arbitrariesAndCheck), { seed: SEED, numRuns: 1000 });
