export * from './useApiAction';
export * from './useApiForm';
export * from './useFormat';
export * from './useIsOffline';
export * from './useNameSearch';
export * from './usePagedQuery';
export * from './useRefresh';
export * from './useRuntime';
