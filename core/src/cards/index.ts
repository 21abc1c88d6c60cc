export * from './card';
export * from './deck';
export * from './draft';
export * from './due';
export * from './duplicates';
export * from './meanings';
export * from './review-log';
export * from './schedule';
