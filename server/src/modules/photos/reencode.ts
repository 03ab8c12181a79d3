import { PHOTO_MAX_EDGE } from '@frutear/core/trees';
import sharp from 'sharp';
import { Refusal } from '../../errors';

const MAX_PIXELS = 50_000_000;

function notAJpeg(): never {
  throw new Refusal(
    'unsupported_media',
    { field: 'photo' },
    'The photo must be a whole JPEG file.',
  );
}

/** An upright, small JPEG with nothing in it but pixels. */
export async function reencodePhoto(original: Buffer): Promise<Buffer> {
  if (original.length === 0) notAJpeg();
  const image = sharp(original, { limitInputPixels: false, failOn: 'truncated' });
  const { format, width, height } = await image.metadata().catch(notAJpeg);
  if (format !== 'jpeg') notAJpeg();
  if (width * height > MAX_PIXELS)
    throw new Refusal('too_large', { field: 'photo' }, 'The photo has more than 50 megapixels.');
  return image
    .autoOrient()
    .resize(PHOTO_MAX_EDGE, PHOTO_MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(notAJpeg);
}
