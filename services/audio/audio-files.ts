export type AudioFiles = object;

export const audioFiles: AudioFiles = {};
