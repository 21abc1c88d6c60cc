export * from './contracts';
export * from './credentials';
export * from './first-profile';
export * from './language-pair';
