export * from './ApplicationScreen';
export * from './BusinessProfileScreen';
export * from './IncomingScreen';
export * from './MyOffersScreen';
export * from './OfferEditorScreen';
export * from './VendorAreaScreen';
