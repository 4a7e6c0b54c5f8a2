import { connectDevice, MINUTE_MS } from '@/dev/testing/ListingDevice';
import { ApiError } from '@/lib/api/apiError';
import { updateGroup } from '@/lib/domain/stock/groups';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Sells 3 of the 10 listed fish while the server is unreachable. */
async function sellWhileUnreachable() {
  const setup = await connectDevice();
  setup.server.isReachable = false;
  await setup.device.sellMales(setup.groupId, 3);
  return setup;
}

function listGapsInMinutes(times) {
  return times.slice(1).map((time, index) => Math.round((time - times[index]) / MINUTE_MS));
}

test('a failed change is retried after 1, 5 and 15 minutes, and no later', async () => {
  const { device, server, groupId } = await sellWhileUnreachable();
  await jest.advanceTimersByTimeAsync(600 * MINUTE_MS);

  expect(listGapsInMinutes(server.listRequestTimes('putListing'))).toEqual([1, 5, 15]);
  expect(device.getStatus(groupId).syncState).toBe('pending');
});

test('after the last retry, the next launch sends it', async () => {
  const { device, server, listings, groupId } = await sellWhileUnreachable();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  server.isReachable = true;
  await device.launch();

  expect(listings.get(groupId)?.male).toBe(7);
  expect(device.state).toMatchObject({ failure: null, accountState: { attemptCount: 0 } });
});

test('the retry schedule survives a relaunch', async () => {
  const { device, server } = await sellWhileUnreachable();
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  await device.launch();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(listGapsInMinutes(server.listRequestTimes('putListing'))).toEqual([1, 2, 3, 15]);
});

test('a change saved just before the app is killed is sent at the next launch', async () => {
  const { device, listings, groupId } = await connectDevice();
  await device.commit(updateGroup, { groupId, askingPrice: 9 });
  await device.launch();
  expect(listings.get(groupId)?.askingPrice).toBe(9);
});

test('an unrelated edit does not bring a retry forward', async () => {
  const { device, server, groupId } = await sellWhileUnreachable();
  await device.editGroup(groupId, { notes: 'Private' });
  expect(server.listRequestTimes('putListing')).toHaveLength(1);
});

test('a reconnection retries at once', async () => {
  const { device, server, groupId } = await sellWhileUnreachable();
  await device.reportNetwork(false);
  server.isReachable = true;
  await device.reportNetwork(true);
  expect(device.getStatus(groupId).syncState).toBe('synced');
});

test('a change is sent although the network library reports offline', async () => {
  const { device, listings, groupId } = await connectDevice();
  await device.reportNetwork(false);
  await device.sellMales(groupId, 3);
  expect(listings.get(groupId)?.male).toBe(7);
});

test('Sync now tries although the network library reports offline', async () => {
  const { device, server, groupId } = await sellWhileUnreachable();
  await device.reportNetwork(false);
  server.isReachable = true;
  await device.sync.syncNow();
  expect(device.getStatus(groupId).syncState).toBe('synced');
});

test.each([408, 429, 500, 503])('status %i is retried', async (status) => {
  const { device, server, listings, groupId } = await connectDevice();
  server.errors.putListing = new ApiError(status, 'unknown', 'request failed');
  await device.sellMales(groupId, 3);
  server.errors = {};
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listings.get(groupId)?.male).toBe(7);
});

test('a storage failure is reported, and the change stays pending', async () => {
  const { device, groupId } = await connectDevice();
  await device.commit(updateGroup, { groupId, askingPrice: 9 });
  jest.spyOn(device.runtime.services.storage, 'setMany').mockRejectedValue(new Error('disk full'));
  await device.waitForDebounce();
  expect(device.state.failure).toBe('storage');
  expect(device.getStatus(groupId).syncState).toBe('pending');
});

test('the live connection is open only in the foreground', async () => {
  const { device, server } = await connectDevice();
  device.scheduler.handleBackground();
  expect(server.liveListeners.size).toBe(0);
  device.scheduler.handleForeground();
  expect(server.liveListeners.size).toBe(1);
});
