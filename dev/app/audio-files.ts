import type { AudioFiles } from '@/services/audio/audio-files';

export const browserAudioFiles: AudioFiles = {};
