import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';

import { expect, test, type AppDriver } from './support/app';
import { sendPrompt } from './support/assistant';

const readStoredRecords = (app: AppDriver) =>
  app.page.evaluate(async () => {
    const keys = await devServices.storage.getAllKeys();
    return devServices.storage.getMany(keys.filter((key) => key.startsWith('records/')));
  });

async function openAssistant(app: AppDriver): Promise<void> {
  const builder = new FishRoomBuilder();
  builder.addGroup(builder.addTank('Tank A'), { male: 8, female: 14, unsexed: 10 });
  builder.addTank('Tank B');
  await app.launch(builder.records);
  await app.tap('Assistant');
}

async function confirmChanges(app: AppDriver): Promise<void> {
  await app.tap(/^Confirm \d+ change/);
  await expect(app.getText('Try saying')).toBeVisible();
}

test('acceptance 9: offline, the assistant needs a connection and changes nothing', async ({
  app,
  context,
}) => {
  await openAssistant(app);
  const storedRecords = await readStoredRecords(app);
  await context.setOffline(true);

  await sendPrompt(app, 'log 30% water change in Tank A');

  await expect(app.getText('Assistant needs a connection')).toBeVisible();
  expect(await readStoredRecords(app)).toEqual(storedRecords);
});

test('acceptance 10: a confirmed water change is added to the log', async ({ app }) => {
  await openAssistant(app);

  await sendPrompt(app, 'log 30% water change in Tank A');

  await expect(app.getByRole('checkbox', /./)).toHaveAccessibleName(
    /^Add maintenance, Tank A · Today, Water change 30%/
  );
  await confirmChanges(app);
  await app.tap('Back');
  await app.openTank('Tank A');
  await app.openTab('Log');
  await expect(app.getText('30% water change')).toBeVisible();
});

test('a server that does not answer in 15 seconds counts as no connection', async ({ app }) => {
  await openAssistant(app);
  await app.page.route('**/assistant', () => undefined);

  await sendPrompt(app, 'log 30% water change in Tank A');

  await expect(app.getText('Assistant needs a connection')).toBeVisible({ timeout: 30_000 });
});

const OPERATION_CASES = [
  [
    'createRoom',
    'add a room called Sunroom',
    /^Add room, Name Sunroom/,
    'room',
    { name: 'Sunroom' },
  ],
  [
    'updateTank',
    'Tank B is 40 gallons',
    /Capacity from Not set to 40 US gal/,
    'tank',
    { capacityValue: 40 },
  ],
  [
    'moveStock',
    'moved 2 male guppies to Tank B',
    /Fish in Tank B from 0 to 2/,
    'stockAdjustment',
    { reason: 'transfer', male: 2 },
  ],
  [
    'changeGender',
    '3 of the guppies are female',
    /Female from 14 to 17/,
    'stockAdjustment',
    { reason: 'genderChange', female: 3 },
  ],
  [
    'markSold',
    'sold a trio of guppies for 18',
    /^Mark sold · \$18\.00.*Male from 8 to 7/,
    'sale',
    { male: 1, female: 2, price: 18 },
  ],
  [
    'addReminder',
    'remind me to clean Tank B every week',
    /Repeats Weekly/,
    'reminder',
    { repeat: 'weekly' },
  ],
  [
    'addBreeding',
    'the guppies dropped 25 fry',
    /Count 25/,
    'logEntry',
    { breedingEvent: 'freeSwimming', count: 25 },
  ],
] as const;

for (const [name, prompt, expectedDiff, recordType, expectedFields] of OPERATION_CASES) {
  test(`${name} is previewed and then stored`, async ({ app }) => {
    await openAssistant(app);

    await sendPrompt(app, prompt);
    await expect(app.getByRole('checkbox', expectedDiff)).toBeChecked();
    await confirmChanges(app);

    const records = Object.entries(await readStoredRecords(app))
      .filter(([key]) => key.startsWith(`records/${recordType}/`))
      .flatMap(([, shard]) => JSON.parse(shard ?? '[]'));
    expect(records).toContainEqual(expect.objectContaining(expectedFields));
  });
}

test('a photo is attached on confirmation and can be deleted by a second sentence', async ({
  app,
}) => {
  await openAssistant(app);
  await sendPrompt(app, 'add a photo to Tank A');
  await app.tap('Confirm 1 change');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(/library/i);
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(app.getText('Saved 1 change')).toBeVisible();

  await sendPrompt(app, 'delete the photo of Tank A');
  await confirmChanges(app);

  const [, shard] =
    Object.entries(await readStoredRecords(app)).find(([key]) => key.includes('/photo/')) ?? [];
  expect(JSON.parse(shard ?? '[]')).toMatchObject([{ ownerType: 'tank', deleted: true }]);
});

test('every example sentence gives a proposal', async ({ app }) => {
  await app.launch('sample');
  await app.tap('Assistant');
  const examples = app.getButton(/ (in|from) /);
  await expect(examples).toHaveCount(5);

  for (const sentence of await examples.allInnerTexts()) {
    await sendPrompt(app, sentence);
    await expect(app.getText('1 proposed change'), sentence).toBeVisible();
    await app.tap('Reject');
  }
});
