import { join } from 'node:path';

export const photoPath = (dataDir: string, photoId: string) =>
  join(dataDir, 'photos', `${photoId}.jpg`);
