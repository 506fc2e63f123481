export * from '../../dev/memory-server';
export * from './actions';
export * from './renderScreen';
export * from './runtime';
