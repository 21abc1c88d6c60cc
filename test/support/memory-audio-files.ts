/** The audio cache's folder. A file's address is its content, read as text. */
export function createMemoryAudioFiles() {
  const files = new Map<string, Uint8Array>();
  return {
    list: async () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    write: async (name, bytes) => void files.set(name, bytes),
    locate: async (name) => (files.has(name) ? Buffer.from(files.get(name)).toString() : null),
    remove: async (name) => void files.delete(name),
  };
}
