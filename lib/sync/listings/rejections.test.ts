import { connectDevice, MINUTE_MS } from '@/dev/testing/ListingDevice';
import type { MemoryServer } from '@/dev/testing/MemoryServer';
import { NETWORK_ERROR } from '@/dev/testing/offlineBackend';
import { createCounts } from '@/dev/testing/stockFixtures';
import { ApiError } from '@/lib/api/apiError';
import { createGroup } from '@/lib/domain/stock/groups';

const REJECTION = new ApiError(422, 'validation_failed', 'male is too large');
const PROXY_REJECTION = new ApiError(404, 'unknown', 'Request failed with status code 404');

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Sells some of the 10 listed fish while the routes of `errors` fail, and then restores them. */
async function sellWithErrors(errors: MemoryServer['errors'], soldCount = 3) {
  const setup = await connectDevice();
  setup.server.errors = errors;
  await setup.device.sellMales(setup.groupId, soldCount);
  setup.server.errors = {};
  return setup;
}

describe('a rejected listing', () => {
  const rejectSale = () => sellWithErrors({ putListing: REJECTION });

  test('keeps the server’s message', async () => {
    const { device, groupId } = await rejectSale();
    expect(device.getStatus(groupId)).toMatchObject({
      syncState: 'error',
      error: { message: 'male is too large' },
    });
  });

  test('is not retried', async () => {
    const { device, server } = await rejectSale();
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
    await device.launch();
    expect(server.listRequestTimes('putListing')).toHaveLength(1);
  });

  test('is sent again when the group changes', async () => {
    const { device, listings, groupId } = await rejectSale();
    await device.editGroup(groupId, { askingPrice: 2 });
    expect(listings.get(groupId)).toMatchObject({ male: 7, askingPrice: 2 });
  });

  test('is sent again on Sync now', async () => {
    const { device, listings, groupId } = await rejectSale();
    await device.sync.syncNow();
    expect(listings.get(groupId)?.male).toBe(7);
  });
});

describe('the listing that a rejected one would have replaced', () => {
  test('is removed', async () => {
    const { listings } = await sellWithErrors({ putListing: REJECTION });
    expect(listings.size).toBe(0);
  });

  test('is removed although its PUT timed out', async () => {
    const { device, server, listings, groupId } = await connectDevice({ listForSale: false });
    server.lostResponses.add('putListing');
    await device.editGroup(groupId, { listForSale: true });
    server.errors.putListing = REJECTION;
    await device.sellMales(groupId, 3);
    expect(listings.size).toBe(0);
  });

  test('is removed at the next retry when the removal fails', async () => {
    const { listings } = await sellWithErrors({
      putListing: REJECTION,
      deleteListing: NETWORK_ERROR,
    });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listings.size).toBe(0);
  });

  test('is removed at the next launch when the removal fails', async () => {
    const { device, listings } = await sellWithErrors({
      putListing: REJECTION,
      deleteListing: NETWORK_ERROR,
    });
    await device.launch();
    expect(listings.size).toBe(0);
  });

  test('is kept when another device has sent the same listing since', async () => {
    const { device, listings, groupId } = await sellWithErrors({
      putListing: REJECTION,
      deleteListing: NETWORK_ERROR,
    });
    listings.set(groupId, { ...listings.get(groupId)!, male: 7 });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listings.get(groupId)?.male).toBe(7);
    expect(device.getStatus(groupId).syncState).toBe('synced');
  });

  test('is kept when another device has relisted the group since', async () => {
    const { listings, groupId } = await sellWithErrors({
      putListing: REJECTION,
      deleteListing: NETWORK_ERROR,
    });
    listings.set(groupId, { ...listings.get(groupId)!, remoteListingId: 'relisted', male: 5 });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listings.get(groupId)?.male).toBe(5);
  });

  test('is removed only once, so that another device can relist the group', async () => {
    const { device, server } = await sellWithErrors({ putListing: REJECTION });
    server.requests = [];
    await device.launch();
    expect(server.requests.map(({ route }) => route)).toEqual(['getListings', 'getAccount']);
  });
});

test('a sale is sent at the next retry when a proxy rejects every request', async () => {
  const errors = { putListing: PROXY_REJECTION, getListings: PROXY_REJECTION };
  const { listings, groupId } = await sellWithErrors(errors);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listings.get(groupId)?.male).toBe(7);
});

describe('a listing that only a proxy rejected', () => {
  test('stays online and pending', async () => {
    const { device, listings, groupId } = await sellWithErrors({ putListing: PROXY_REJECTION });
    expect(listings.has(groupId)).toBe(true);
    expect(device.getStatus(groupId).syncState).toBe('pending');
  });

  test('is sent at the next retry', async () => {
    const { listings, groupId } = await sellWithErrors({ putListing: PROXY_REJECTION });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listings.get(groupId)?.male).toBe(7);
  });

  test('does not block the rest of the pass', async () => {
    const { device, server, photos, groupId } = await connectDevice();
    server.errors.putListing = PROXY_REJECTION;
    await device.sellMales(groupId, 3);
    await device.addPhoto(groupId);
    expect(photos.size).toBe(1);
  });
});

test.each([REJECTION, PROXY_REJECTION])(
  'an unlisting that gets $status is retried',
  async (error) => {
    const { device, listings, groupId } = await sellWithErrors({ deleteListing: error }, 10);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listings.size).toBe(0);
    expect(device.getStatus(groupId).syncState).toBe('none');
  }
);

test('an unknown photo key is repaired although another request of its batch failed', async () => {
  const { device, fixture, listings, photos, groupId } = await connectDevice();
  await device.addPhoto(groupId);
  photos.clear();
  const { backend } = device.runtime.services;
  const { putListing } = backend;
  backend.putListing = (id, input) =>
    id === groupId ? putListing(id, input) : Promise.reject(NETWORK_ERROR);
  const counts = createCounts(1, 0, 0);
  await device.commit(createGroup, {
    tankId: fixture.tankId,
    commonName: 'Molly',
    listForSale: true,
    counts,
  });
  await device.sellMales(groupId, 3);
  backend.putListing = putListing;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listings.get(groupId)).toMatchObject({ male: 7, photoKeys: [expect.any(String)] });
});
