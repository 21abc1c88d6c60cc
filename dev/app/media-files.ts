import type { MediaFiles } from '@/services/media-files';

/** A browser keeps recordings and photos behind blob: and data: addresses. */
export const browserMediaFiles: MediaFiles = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  remove: (uri) => URL.revokeObjectURL(uri),
};
