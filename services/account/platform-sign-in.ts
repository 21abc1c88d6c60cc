export type PlatformSignIn = object;

export const platformSignIn: PlatformSignIn = {};
