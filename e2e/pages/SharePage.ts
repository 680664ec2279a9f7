import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LOCAL_DIRECTORY } from '../../dev/scripts/paths';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export class SharePage {
  readonly card;

  constructor(private readonly page: Page) {
    this.card = page.getByTestId('share-card');
  }

  /** Saves the PNG that the system share sheet receives beside the screenshots, and returns its size. */
  async shareImage(imageName: string) {
    const systemSheet = this.page.getByRole('dialog', { name: 'Share sheet' });
    const imagePath = path.join(LOCAL_DIRECTORY, 'screenshots', `${imageName}.png`);
    await this.page.getByRole('button', { name: 'Share image' }).click();
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      systemSheet.getByRole('link', { name: 'Download' }).click(),
    ]);
    await download.saveAs(imagePath);
    await systemSheet.getByRole('button', { name: 'Close' }).click();
    const png = await readFile(imagePath);
    return {
      width: png.readUInt32BE(PNG_WIDTH_OFFSET),
      height: png.readUInt32BE(PNG_HEIGHT_OFFSET),
    };
  }
}
