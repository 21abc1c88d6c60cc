export * from './contracts';
export * from './credits';
export * from './utterance';
