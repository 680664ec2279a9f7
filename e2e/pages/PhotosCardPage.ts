import type { Page } from '@playwright/test';
import { readSamplePhoto } from '../samples/samplePhotos';

export class PhotosCardPage {
  readonly thumbnails;

  constructor(private readonly page: Page) {
    this.thumbnails = page.getByRole('button', { name: /^Photo \d+ of/ });
  }

  async pickFiles(contents: Buffer[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: 'Library' }).click();
    const files = contents.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }));
    await (await fileChooser).setFiles(files);
  }

  async pickSamplePhotos(photoCount: number) {
    await this.pickFiles(Array.from({ length: photoCount }, (_, index) => readSamplePhoto(index)));
  }
}
