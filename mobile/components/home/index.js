export * from './FeedRows';
export * from './Hero';
