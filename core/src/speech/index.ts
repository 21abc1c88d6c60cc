export * from './contracts';
export * from './utterance';
