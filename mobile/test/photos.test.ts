import { ImageManipulator } from 'expo-image-manipulator';
import { createPhotoForm } from '../src/lib/photos/photoFile';
import { preparePhoto } from '../src/lib/photos/preparePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const image = { width, height, saveAsync: async () => ({ uri: 'file:///encoded.jpg' }) };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, { width: 1280 }],
  [3000, 4000, { height: 1280 }],
])('a %i x %i photo is resized by its long edge', async (width, height, expectedSize) => {
  const context = mockSourceImage(width, height);
  await preparePhoto('file:///source.jpg');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is re-encoded without being enlarged', async () => {
  const context = mockSourceImage(800, 600);
  expect(await preparePhoto('file:///source.jpg')).toBe('file:///encoded.jpg');
  expect(context.resize).not.toHaveBeenCalled();
});

test('the upload form holds a file descriptor', async () => {
  const appendSpy = jest.spyOn(FormData.prototype, 'append');
  await createPhotoForm('file:///encoded.jpg');
  expect(appendSpy).toHaveBeenCalledWith('photo', {
    uri: 'file:///encoded.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
