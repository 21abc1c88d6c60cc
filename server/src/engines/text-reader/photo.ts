import { SCAN_LONG_SIDE } from '@wordwren/core';
import sharp from 'sharp';

import { ApiError } from '../../http/api-error';

const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp'];

type PreparedPhoto = {
  /** Upright, grey and no larger than the engine needs. */
  png: Uint8Array;
  /** The upright size of the original, which is `scale` times that of `png`. */
  width: number;
  height: number;
  scale: number;
};

function refuse(cause?: unknown): never {
  throw new ApiError('unreadable_media', 'Send a whole JPEG, PNG or WebP photo.', { cause });
}

/** The header alone decides the format and size, so that a refusal decodes nothing. */
export async function preparePhoto(bytes: Uint8Array): Promise<PreparedPhoto> {
  if (bytes.length === 0) refuse();
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  const {
    format,
    autoOrient: { width, height },
  } = await image.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new ApiError('too_large', `The photo has more than ${MAX_MEGAPIXELS} megapixels.`);

  const { data, info } = await image
    .resize(SCAN_LONG_SIDE, SCAN_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  return { png: data, width, height, scale: width / info.width };
}
