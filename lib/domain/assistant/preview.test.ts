import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { findTank } from '@/lib/domain/tanks/selectors';

import { runOperations } from './operations';
import { previewOperations } from './preview';
import { buildAssistantContext } from './request';

function buildFishRoom() {
  const builder = new FishRoomBuilder(new Date('2027-01-10T12:00:00Z'));
  const tankId = builder.addTank('A1', { notes: 'Sponge filter', tempMinC: 24 });
  const secrets = { askingPrice: 6.25, costEach: 3.75, source: 'Club auction', notes: 'Shy' };
  const groupId = builder.addGroup(tankId, { unsexed: 10 }, secrets);
  const sexing = { op: 'changeGender', groupId, fromGender: 'unsexed', toGender: 'male', count: 3 };
  const sale = {
    op: 'markSold',
    groupId,
    male: 2,
    female: 0,
    unsexed: 0,
    price: null,
    buyerNote: '',
    soldAt: '2027-01-10',
  };
  const preview = (operations, excludedIndexes = []) =>
    previewOperations(
      builder.records,
      { operations, excludedIndexes: new Set(excludedIndexes), currency: 'USD' },
      builder.context
    );
  const confirm = (operations) =>
    builder.runCommand(
      runOperations,
      operations.map((operation) => ({ operation, currency: 'USD' }))
    );
  return { builder, tankId, groupId, sexing, sale, preview, confirm };
}

const listErrorCodes = ({ dropped }) => dropped.map(({ error }) => error.detail.code);

test('an operation sees the result of those before it', () => {
  const { builder, groupId, sexing, sale, confirm } = buildFishRoom();
  confirm([sexing, sale]);
  expect(builder.getCounts(groupId)).toEqual({ male: 1, female: 0, unsexed: 7 });
});

test('excluding an operation drops a later one that needed it', () => {
  const { sexing, sale, preview } = buildFishRoom();
  expect(listErrorCodes(preview([sexing, sale], [0]))).toEqual(['countExceeded']);
});

test('an operation with an unknown id is dropped and the others stay', () => {
  const { sexing, preview } = buildFishRoom();
  const result = preview([{ ...sexing, groupId: 'g404' }, sexing]);
  expect(listErrorCodes(result)).toEqual(['notFound']);
  expect(result.valid).toMatchObject([{ index: 1 }]);
});

test('an operation outside the fixed set is dropped', () => {
  const { tankId, preview } = buildFishRoom();
  expect(listErrorCodes(preview([{ op: 'deleteTank', tankId }]))).toEqual(['invalidField']);
});

test('an operation with a malformed date is dropped', () => {
  const { tankId, preview } = buildFishRoom();
  const operation = { op: 'addLog', tankId, type: 'note', text: 'Cloudy', date: 'soon' };
  expect(listErrorCodes(preview([operation]))).toEqual(['invalidField']);
});

test('a sale with no price takes the asking price', () => {
  const { sexing, sale, confirm } = buildFishRoom();
  expect(confirm([sexing, sale]).sale).toMatchObject([{ price: 12.5 }]);
});

test('a tank update appends its notes and keeps the fields that it does not state', () => {
  const { builder, tankId, confirm } = buildFishRoom();
  confirm([{ op: 'updateTank', tankId, name: null, tempMinC: null, notes: 'New heater' }]);
  expect(findTank(builder.records, tankId)).toMatchObject({
    name: 'A1',
    tempMinC: 24,
    notes: 'Sponge filter\nNew heater',
  });
});

test.each([
  ['Do a 50% wc', 50],
  ['Change 12,5 percent of the water', 12.5],
  ['Water change', 40],
  ['Change the filter floss and test the water', null],
])(
  'a reminder titled "%s" has a waterChangePct of %s after a 40 percent change',
  (title, expected) => {
    const { builder, tankId, confirm } = buildFishRoom();
    builder.addLogEntry(tankId, { waterChangePct: 40 });
    const dueAt = '2027-01-17T09:00:00Z';

    const changes = confirm([
      { op: 'addReminder', tankId, title, dueAt, createsMaintenance: true },
    ]);

    expect(changes.reminder).toMatchObject([{ waterChangePct: expected }]);
  }
);

describe('a breeding operation', () => {
  const createOperation = ({ tankId, groupId }, event, date) => ({
    op: 'addBreeding',
    tankId,
    groupId,
    event,
    count: 40,
    date,
  });

  it('starts a brood of its group', () => {
    const fishRoom = buildFishRoom();

    const changes = fishRoom.confirm([createOperation(fishRoom, 'eggs', '2027-01-07T12:00:00Z')]);

    expect(changes.brood).toMatchObject([
      { id: changes.logEntry[0].broodId, parentGroupIds: [fishRoom.groupId] },
    ]);
  });

  it('joins the open brood of its group', () => {
    const fishRoom = buildFishRoom();
    const { brood } = fishRoom.confirm([createOperation(fishRoom, 'eggs', '2027-01-07T12:00:00Z')]);

    const changes = fishRoom.confirm([createOperation(fishRoom, 'hatch', '2027-01-10T12:00:00Z')]);

    expect(changes.logEntry).toMatchObject([{ broodId: brood[0].id }]);
  });
});

test('the context holds no price, cost, source or note', () => {
  const { builder, tankId, groupId } = buildFishRoom();
  const units = { temperatureUnit: 'C', capacityUnit: 'L' };

  const { tanks, groups } = buildAssistantContext(builder.records, builder.now, units);

  expect(tanks).toEqual([{ id: tankId, name: 'A1', roomId: null }]);
  expect(groups).toEqual([
    {
      id: groupId,
      tankId,
      commonName: 'Guppy',
      variant: '',
      ageClass: 'adult',
      male: 0,
      female: 0,
      unsexed: 10,
    },
  ]);
});
