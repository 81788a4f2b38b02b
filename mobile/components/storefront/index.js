export * from './VendorContacts';
export * from './VendorIntro';
export * from './VendorMap';
