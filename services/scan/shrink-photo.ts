import { SCAN_LONG_SIDE } from '@wordwren/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** Writes an upright JPEG with no location data, no larger than the server reads. Returns its address. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, SCAN_LONG_SIDE / Math.max(original.width, original.height));
  const shrunk = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const native of [context, original, shrunk]) native.release();
  return saved.uri;
}
