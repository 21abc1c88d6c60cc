export * from './entitlement';
export * from './listening';
export * from './status';
export * from './stories';
export * from './story-path';
export * from './tutor';
