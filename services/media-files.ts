import { File } from 'expo-file-system';

/** The temporary files that the recorder and the camera leave. */
export type MediaFiles = {
  read(uri: string): Promise<Uint8Array>;
  remove(uri: string): void;
};

export const mediaFiles: MediaFiles = {
  read: (uri) => new File(uri).bytes(),
  remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
