import { PHOTO_MAX_BYTES } from '@frutear/core/trees';
import { type RequestHandler, Router } from 'express';
import multer from 'multer';
import { invalidField, Refusal } from '../errors';
import type { Modules } from '../modules';
import { idIn, requireSession } from './requests';

const readMultipart = multer({
  limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 4, fieldSize: 1024 },
}).single('photo');
const noPhoto = () => invalidField('photo', 'expected one file in a multipart form');

const readPhoto: RequestHandler = (req, res, next) => {
  if (!req.is('multipart')) throw new Refusal('unsupported_media');
  readMultipart(req, res, (error?: unknown) => {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    if (isTooLarge) next(new Refusal('too_large', { field: 'photo' }, 'The photo is over 2 MB.'));
    else next(error ? noPhoto() : undefined);
  });
};

export function photoRoutes({ photos, sessions }: Modules) {
  return Router()
    .post('/', requireSession(sessions), readPhoto, async (req, res) => {
      if (!req.file) throw noPhoto();
      res.status(201).json(await photos.upload(req.session.userId, req.file.buffer));
    })
    .get('/:id.jpg', async (req, res) => {
      const jpeg = await photos.read(idIn(req));
      // Asked about on every use, so that a photo is gone as soon as its tree is hidden.
      res
        .set({ ETag: `"${idIn(req)}"`, 'Cache-Control': 'private, no-cache' })
        .type('jpeg')
        .send(jpeg);
    });
}
