export * from './CrashGuard';
export * from './OfflineBar';
export * from './TabBar';
