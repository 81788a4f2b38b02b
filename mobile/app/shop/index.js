export * from './HomeScreen';
export * from './HowWeCheckScreen';
export * from './LocationScreen';
export * from './OfferScreen';
export * from './ReportScreen';
export * from './ReviewsScreen';
export * from './SearchScreen';
export * from './VendorPageScreen';
