import type { ImageRef, SaveOptions } from 'expo-image-manipulator';

/** Returns a URI that is still readable after an app restart. */
export async function saveImage(image: ImageRef, options: SaveOptions): Promise<string> {
  return (await image.saveAsync(options)).uri;
}

export async function createPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native's FormData takes a file descriptor where the DOM typings declare a Blob.
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
