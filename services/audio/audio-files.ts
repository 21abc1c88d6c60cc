import { Directory, File, Paths } from 'expo-file-system';

export type AudioFiles = {
  /** The oldest first. */
  list(): Promise<{ name: string; size: number }[]>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** An address that a player takes, or null if the file is not there. */
  locate(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
};

// The system may empty the cache folder at any time.
function openFolder(): Directory {
  const folder = new Directory(Paths.cache, 'speech');
  folder.create({ idempotent: true });
  return folder;
}

export const audioFiles: AudioFiles = {
  async list() {
    return openFolder()
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name, size, lastModified }) => ({ name, size, writtenAt: lastModified ?? 0 }))
      .sort((a, b) => a.writtenAt - b.writtenAt);
  },
  async write(name, bytes) {
    new File(openFolder(), name).write(bytes);
  },
  async locate(name) {
    const file = new File(openFolder(), name);
    return file.exists ? file.uri : null;
  },
  async remove(name) {
    const file = new File(openFolder(), name);
    if (file.exists) file.delete();
  },
};
