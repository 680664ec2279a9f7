import { readFileSync } from 'node:fs';
import path from 'node:path';

// Rendered from the drawings of the dev server's sample data.
const PHOTO_NAMES = ['turtle', 'net', 'bottles', 'tyre'];

export function readSamplePhoto(index: number) {
  const fileName = `${PHOTO_NAMES[index % PHOTO_NAMES.length]}.jpg`;
  return readFileSync(path.join(__dirname, 'photos', fileName));
}
