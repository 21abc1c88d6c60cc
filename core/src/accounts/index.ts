export * from './contracts';
export * from './credentials';
