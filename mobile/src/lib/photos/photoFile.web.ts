import type { ImageRef, SaveOptions } from 'expo-image-manipulator';

/** Returns a data URI, because an object URL is revoked on reload. */
export async function saveImage(image: ImageRef, options: SaveOptions): Promise<string> {
  const { base64 } = await image.saveAsync({ ...options, base64: true });
  return `data:image/jpeg;base64,${base64}`;
}

export async function createPhotoForm(uri: string): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append('photo', await response.blob(), 'photo.jpg');
  return form;
}
