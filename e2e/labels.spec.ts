import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test, type AppDriver } from './support/app';

async function openLabelSheet(app: AppDriver, paper: string) {
  const builder = new FishRoomBuilder();
  for (let number = 1; number <= 24; number++) builder.addTank(`Jar ${number}`);
  await app.launch(builder.records);
  await app.openFromMore('Tank labels');
  await app.tap(app.getByRole('radio', paper));
  const popup = app.page.waitForEvent('popup');
  await app.tap('Print 24 labels');
  const sheet = await popup;
  await sheet.locator('article').last().waitFor();
  await sheet.setViewportSize({ width: 1000, height: 1400 });
  return sheet;
}

test('a rendered label’s QR code opens Quick log for its tank', async ({ app }) => {
  const sheet = await openLabelSheet(app, 'A4');
  const image = PNG.sync.read(await sheet.locator('article', { hasText: 'Jar 17' }).screenshot());
  const code = decodeQrCode(new Uint8ClampedArray(image.data), image.width, image.height);

  await app.page.bringToFront();
  await app.tap('Scan a tank label');
  await app.getField('Code in view').fill(code?.data ?? '');

  await expect(app.getButton('Tank, Jar 17')).toBeVisible();
});

for (const paper of ['A4', 'Letter']) {
  test(`24 labels fill exactly two ${paper} pages`, async ({ app }, testInfo) => {
    const sheet = await openLabelSheet(app, paper);
    const pdf = await sheet.pdf({
      preferCSSPageSize: true,
      path: testInfo.outputPath('labels.pdf'),
    });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
}
