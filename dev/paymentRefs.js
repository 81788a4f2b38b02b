/** The test provider declines a payment whose reference starts with this. */
export const DECLINED_PREFIX = 'test-declined-';
