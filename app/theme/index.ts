export * from './statuses';
export * from './ThemeScope';
export * from './tokens';
