import { join, resolve } from 'node:path';

const folder = process.env.SAMPLE_DATA_DIR;

export const needsSamples = { skip: !folder && 'SAMPLE_DATA_DIR is not set' };
export const samplePath = (name) => join(resolve(folder), name);

export const SEEDED = { seed: 26 };
