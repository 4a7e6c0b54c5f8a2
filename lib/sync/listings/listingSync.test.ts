import {
  connectDevice,
  EMAIL,
  ListingDevice,
  MINUTE_MS,
  awaitWithFakeTimers,
} from '@/dev/testing/ListingDevice';
import { MemoryServer, SIGN_IN_CODE } from '@/dev/testing/MemoryServer';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { ApiError } from '@/lib/api/apiError';
import { EMPTY_RECORDS } from '@/lib/domain/records';
import { undoSale } from '@/lib/domain/sales/commands';
import { deleteGroup, updateGroup } from '@/lib/domain/stock/groups';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('publishing', () => {
  test('a listing has only the public fields', async () => {
    const privateFields = { costEach: 1, source: 'Club', notes: 'Private' };
    const { listings, groupId } = await connectDevice({ ...privateFields, saleQuantity: 4 });

    expect(listings.get(groupId)).toEqual({
      ...createCounts(10, 0, 0),
      commonName: 'Guppy',
      scientificName: null,
      variant: '',
      ageClass: 'adult',
      saleQuantity: 4,
      askingPrice: null,
      currency: 'USD',
      photoKeys: [],
      groupId,
      remoteListingId: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test.each([
    ['a line break', 'Moscow\r\nBlue', 'Moscow Blue'],
    ['half an emoji', 'Guppy 🐟\ud83d', 'Guppy 🐟'],
    ['a C1 control character', 'Guppy\x85', 'Guppy'],
    ['only control characters', '\x01\x85', 'Unnamed'],
  ])('a name with %s is sent as the server accepts it', async (_, commonName, expected) => {
    const { listings, groupId } = await connectDevice({ commonName });
    expect(listings.get(groupId)?.commonName).toBe(expected);
  });

  test('nothing is sent before the keeper agrees to publish', async () => {
    const server = new MemoryServer();
    const fixture = new StockFixture(createCounts(10, 0, 0), { listForSale: true });
    const device = await ListingDevice.create(server, fixture.records);
    await device.sync.signIn(EMAIL, SIGN_IN_CODE);
    await device.launch();
    await device.sync.syncNow();

    expect(device.state.phase).toBe('reviewing');
    expect(server.getAccount(EMAIL).listings.size).toBe(0);
  });

  test('a sale is one request', async () => {
    const { device, server, listings, groupId } = await connectDevice();
    await device.sellMales(groupId, 3);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listings.get(groupId)?.male).toBe(7);
    expect(server.requests.map(({ route }) => route)).toEqual(['putListing']);
  });

  test('a sale does not lower saleQuantity', async () => {
    const { device, listings, groupId } = await connectDevice({ saleQuantity: 4 });
    await device.sellMales(groupId, 4);
    expect(listings.get(groupId)).toMatchObject({ male: 6, saleQuantity: 4 });
  });

  test('ten quick edits are one request', async () => {
    const { device, server, groupId } = await connectDevice();
    for (let askingPrice = 1; askingPrice <= 10; askingPrice++) {
      await device.commit(updateGroup, { groupId, askingPrice });
    }
    await device.waitForDebounce();
    expect(server.listRequestTimes('putListing')).toHaveLength(1);
  });

  test('editing a private field sends nothing', async () => {
    const { device, server, groupId } = await connectDevice();
    await device.editGroup(groupId, { notes: 'Private' });
    expect(server.requests).toEqual([]);
  });

  test('changing the currency updates the listing', async () => {
    const { device, listings, groupId } = await connectDevice();
    await device.runtime.settingsStore.update({ currency: 'EUR' });
    await device.waitForDebounce();
    expect(listings.get(groupId)?.currency).toBe('EUR');
  });

  test('a pass waits for the iCloud merge and sends its result', async () => {
    const { device, server, listings, groupId } = await connectDevice();
    let finishMerge = () => {};
    const merge = new Promise<void>((resolve) => (finishMerge = resolve));
    device.sync.setMergeBarrier(() => merge);
    await device.sellMales(groupId, 3);
    await device.sellMales(groupId, 2);
    finishMerge();
    await device.waitForDebounce();

    expect(server.listRequestTimes('putListing')).toHaveLength(1);
    expect(listings.get(groupId)?.male).toBe(5);
  });

  test('2,000 groups are published with few storage writes', async () => {
    const fixture = new StockFixture(createCounts(1, 0, 0), { listForSale: true });
    for (let index = 1; index < 2000; index++) {
      fixture.addGroup(fixture.tankId, { male: 1 }, { listForSale: true });
    }
    const server = new MemoryServer();
    const device = await ListingDevice.create(server, fixture.records);
    const setMany = jest.spyOn(device.runtime.services.storage, 'setMany');
    await device.connect();

    expect(server.listRequestTimes('putListing')).toHaveLength(2000);
    expect(setMany.mock.calls.length).toBeLessThan(110);
  });
});

describe('unlisting', () => {
  test('a sold-out group is unlisted', async () => {
    const { device, listings, groupId } = await connectDevice();
    await device.sellMales(groupId, 10);
    expect(listings.size).toBe(0);
    expect(device.getStatus(groupId).syncState).toBe('none');
  });

  test('undoing that sale lists it again', async () => {
    const { device, listings, groupId } = await connectDevice();
    const { sale } = await device.sellMales(groupId, 10);
    await device.commitAndSync(undoSale, { saleId: sale[0].id });
    expect(listings.get(groupId)?.male).toBe(10);
  });

  test('a deleted group is unlisted', async () => {
    const { device, listings, groupId } = await connectDevice();
    await device.commitAndSync(deleteGroup, { groupId });
    expect(listings.size).toBe(0);
  });

  test('a group whose PUT timed out is unlisted when its toggle goes off', async () => {
    const { device, server, listings, groupId } = await connectDevice({ listForSale: false });
    server.lostResponses.add('putListing');
    await device.editGroup(groupId, { listForSale: true });
    expect(listings.size).toBe(1);

    await device.editGroup(groupId, { listForSale: false });
    expect(listings.size).toBe(0);
  });

  test('a timed-out edit that is reverted is sent again', async () => {
    const { device, server, listings, groupId } = await connectDevice({ askingPrice: 5 });
    server.lostResponses.add('putListing');
    await device.editGroup(groupId, { askingPrice: 50 });
    await device.editGroup(groupId, { askingPrice: 5 });
    expect(listings.get(groupId)?.askingPrice).toBe(5);
  });
});

describe('several devices', () => {
  async function connectTwoDevices() {
    const phone = await connectDevice();
    const tablet = await ListingDevice.create(phone.server, phone.fixture.records);
    await tablet.connect();
    return { ...phone, tablet };
  }

  test('a stale device shows the difference and does not republish sold fish', async () => {
    const { device, tablet, listings, groupId } = await connectTwoDevices();
    await device.sellMales(groupId, 10);
    await tablet.launch();

    expect(listings.size).toBe(0);
    expect(tablet.getStatus(groupId).differsFromServer).toBe(true);
  });

  test('Sync now replaces the server’s listing with this device’s', async () => {
    const { device, tablet, listings, groupId } = await connectTwoDevices();
    await device.sellMales(groupId, 3);
    await tablet.sync.syncNow();
    expect(listings.get(groupId)?.male).toBe(10);
  });

  test('a listing that another device relisted under a new id is unlisted', async () => {
    const { device, tablet, listings, groupId } = await connectTwoDevices();
    tablet.scheduler.handleBackground();
    await device.editGroup(groupId, { listForSale: false });
    await device.editGroup(groupId, { listForSale: true });
    await tablet.editGroup(groupId, { listForSale: false });
    expect(listings.size).toBe(0);
  });

  test('a listing of an unknown group is removed only on request', async () => {
    const { server, listings, groupId } = await connectDevice();
    const tablet = await ListingDevice.create(server, EMPTY_RECORDS);
    await tablet.connect();
    expect(listings.size).toBe(1);

    await tablet.sync.removeListing(groupId);
    expect(listings.size).toBe(0);
  });
});

describe('accounts', () => {
  test('a 401 keeps the change pending until the keeper reconnects', async () => {
    const { device, server, listings, groupId } = await connectDevice();
    server.errors.putListing = new ApiError(401, 'invalid_token', 'token is revoked');
    await device.sellMales(groupId, 3);
    await device.launch();
    expect(device.state.phase).toBe('expired');
    expect(device.getStatus(groupId).syncState).toBe('pending');

    server.errors = {};
    await device.sync.signIn(EMAIL, SIGN_IN_CODE);
    await device.waitForDebounce();
    expect(listings.get(groupId)?.male).toBe(7);
  });

  test('another account starts from its own state, with a review', async () => {
    const { device, groupId } = await connectDevice();
    await device.sync.signIn('other@example.com', SIGN_IN_CODE);
    expect(device.state.phase).toBe('reviewing');
    expect(device.getStatus(groupId).syncState).toBe('pending');
  });

  test('disconnecting works offline and keeps the listings', async () => {
    const { device, server, listings } = await connectDevice();
    server.isReachable = false;
    await device.sync.disconnect();
    expect(device.state.phase).toBe('disconnected');
    expect(listings.size).toBe(1);
  });

  test('connecting again unlists what sold out in between', async () => {
    const { device, listings, groupId } = await connectDevice();
    await device.sync.disconnect();
    await device.sellMales(groupId, 10);
    await device.connect();
    expect(listings.size).toBe(0);
  });

  test('unlisting on disconnect removes every listing', async () => {
    const { device, listings } = await connectDevice();
    await device.sync.unlistAndDisconnect();
    await device.waitForDebounce();
    expect(listings.size).toBe(0);
    expect(device.state.phase).toBe('disconnected');
  });

  test('a failure to unlist leaves the account connected', async () => {
    const { device, server } = await connectDevice();
    server.isReachable = false;
    await expect(awaitWithFakeTimers(device.sync.unlistAndDisconnect())).rejects.toThrow(
      'Network Error'
    );
    expect(device.state.phase).toBe('connected');
  });

  test('a device without an account makes no request', async () => {
    const server = new MemoryServer();
    const fixture = new StockFixture(createCounts(10, 0, 0), { listForSale: true });
    const device = await ListingDevice.create(server, fixture.records);
    await device.sellMales(fixture.groupId, 1);
    await device.sync.syncNow();
    expect(server.requests).toEqual([]);
  });
});
