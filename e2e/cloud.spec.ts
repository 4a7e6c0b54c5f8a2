import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test } from './support/app';
import { openSecondWindow } from './support/cloud';

const SYNC_TIMEOUT = { timeout: 40_000 };

test('two windows sync as two devices, in both directions and without a tap', async ({ app }) => {
  const builder = new FishRoomBuilder();
  builder.addGroup(builder.addTank('Rack A1', { roomId: builder.addRoom('Garage') }), { male: 10 });
  await app.launch(builder.records, 'a');
  const tablet = await openSecondWindow(app);
  await tablet.launch(undefined, 'b');
  await expect(tablet.getButton(/^Garage,.*10 fish/)).toBeVisible(SYNC_TIMEOUT);

  await tablet.tap('Add');
  await tablet.tap(/^Room\b/);
  await tablet.getField(/^Name/).fill('Attic');
  await tablet.tap('Save room');
  await expect(app.getButton(/^Attic,/)).toBeVisible(SYNC_TIMEOUT);

  await app.openFromMore('Settings');
  await expect(app.getText('Up to date')).toBeVisible(SYNC_TIMEOUT);
});
