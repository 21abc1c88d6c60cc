export * from './achievements';
export * from './contracts';
export * from './leagues';
export * from './streak';
export * from './xp';
export * from './xp-days';
