export * from './contracts';
export * from './credits';
