export * from './OwnOfferCard';
export * from './PriceFields';
export * from './SlotsField';
export * from './StockSheet';
