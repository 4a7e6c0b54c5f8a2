import { PNG } from 'pngjs';

import { expect, type AppDriver } from './app';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const DAMAGED_IMAGE: ImageFile = {
  name: 'damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

/** A water gradient with an orange ellipse, whose colors and position depend on `variant`. */
export function createImageFile(variant: number, width = 640, height = 480): ImageFile {
  const image = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = index / width / height;
    const isInEllipse =
      ((x - 0.35 - (variant % 3) * 0.15) / 0.16) ** 2 + ((y - 0.5) / 0.1) ** 2 < 1;
    const water = [10, 190 - 110 * y, 230 - 100 * y - (variant % 4) * 35];
    image.data.set([...(isInEllipse ? [250, 90 + (variant % 4) * 40, 40] : water), 255], index * 4);
  }
  return { name: `${variant}.png`, mimeType: 'image/png', buffer: PNG.sync.write(image) };
}

/** From an open Add photo sheet. */
export async function chooseImageFiles(app: AppDriver, files: ImageFile[]): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose from library');
  await (await fileChooser).setFiles(files);
}

/** From a screen with an Add photo button. */
export async function addPhotos(app: AppDriver, files: ImageFile[]): Promise<void> {
  await app.tap('Add photo');
  await chooseImageFiles(app, files);
  await expect(app.getByRole('dialog', 'Add photo')).toHaveCount(0);
}

export async function denyCamera(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => void (devServices.images.deniedSources = ['camera']));
}
