import { PHOTO_MAX_EDGE } from '@frutear/core/trees';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Failure } from '../errors';
import { saveImage } from './photoFile';

// At this quality a 1280 x 1280 image of random noise is still under PHOTO_MAX_BYTES.
const JPEG_QUALITY = 0.75;

async function resizeImage(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= PHOTO_MAX_EDGE) return image;
  const longEdge = image.width >= image.height ? 'width' : 'height';
  return context.resize({ [longEdge]: PHOTO_MAX_EDGE }).renderAsync();
}

/** Limits the image to PHOTO_MAX_EDGE and re-encodes it as JPEG, which strips its metadata. */
export async function preparePhoto(uri: string): Promise<string> {
  try {
    return await saveImage(await resizeImage(uri), {
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } catch {
    throw new Failure('photo_unreadable');
  }
}
