export * from './EditorActions';
export * from './IncomingCard';
export * from './PositionField';
export * from './ProfileFields';
export * from './ReviewNotice';
export * from './SetupChecklist';
export * from './Standing';
export * from './StatTiles';
