import type { AudioFiles } from '@/services/audio/audio-files';

const addresses = new Map<string, string>();

const openCache = () => caches.open('speech');

/** A browser has no cache folder, but its Cache API also outlives a reload. */
export const browserAudioFiles: AudioFiles = {
  async list() {
    const responses = await (await openCache()).matchAll();
    return responses.map(({ headers }) => ({
      name: String(headers.get('name')),
      size: Number(headers.get('size')),
    }));
  },
  async write(name, bytes) {
    const headers = { 'content-type': 'audio/wav', name, size: String(bytes.length) };
    await (await openCache()).put(name, new Response(new Uint8Array(bytes), { headers }));
  },
  async locate(name) {
    const response = await (await openCache()).match(name);
    if (!response) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(await response.blob());
    addresses.set(name, address);
    return address;
  },
  async remove(name) {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
    await (await openCache()).delete(name);
  },
};
