export * from './BadgeSheet';
export * from './PictureHeading';
export * from './VerifiedBadge';
