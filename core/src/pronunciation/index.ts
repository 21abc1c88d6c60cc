export * from './contracts';
export * from './score';
