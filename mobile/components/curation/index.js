export * from './CityFields';
export * from './CuratedLists';
export * from './IconField';
export * from './OfferField';
