export * from './NewestReviews';
export * from './RateOffer';
export * from './ShopperReview';
export * from './Stars';
