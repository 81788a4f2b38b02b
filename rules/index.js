export * from './bookingStatus.js';
export * from './contact.js';
export * from './limits.js';
export * from './money.js';
export * from './quote.js';
export * from './text.js';
