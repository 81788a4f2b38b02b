export * from './ActiveFilters';
export * from './FiltersSheet';
export * from './RecentSearches';
export * from './ResultsBar';
