export * from './contracts';
export * from './stuck-repeat';
export * from './warnings';
