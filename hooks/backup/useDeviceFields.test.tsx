import { renderHook } from '@testing-library/react-native';

import { EMAIL } from '@/dev/testing/ListingDevice';
import { MemoryServer, SIGN_IN_CODE } from '@/dev/testing/MemoryServer';
import { createCounts, StockFixture } from '@/dev/testing/stockFixtures';
import { createTestServices } from '@/dev/testing/testServices';
import { createStorageWithRecords } from '@/dev/testing/testStore';
import { useListingSync } from '@/hooks/listings/useListingSync';
import { RuntimeContext } from '@/hooks/useRuntime';
import { ApiError } from '@/lib/api/apiError';
import { createRuntime } from '@/lib/store/runtime';

import { useDeviceFields } from './useDeviceFields';

async function renderDeviceFields() {
  const { records, groupId } = new StockFixture(createCounts(10, 0, 0), { listForSale: true });
  const server = new MemoryServer();
  const storage = await createStorageWithRecords(records);
  const runtime = createRuntime({ ...createTestServices(server.createClient()), storage });
  await runtime.recordStore.open();
  const { result } = renderHook(() => ({ fields: useDeviceFields(), sync: useListingSync() }), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  const { fields, sync } = result.current;
  async function publishListings(): Promise<void> {
    await sync.signIn(EMAIL, SIGN_IN_CODE);
    await sync.startPublishing();
    await sync.sendEdits();
  }
  return { fields, server, groupId, publishListings };
}

test('without an account, a group for sale is not pending', async () => {
  const { fields, groupId } = await renderDeviceFields();
  expect(fields.getListingFields(groupId).syncState).toBe('none');
});

test('a published group has its listing id and sync time', async () => {
  const { fields, server, groupId, publishListings } = await renderDeviceFields();
  await publishListings();
  expect(fields.getListingFields(groupId)).toEqual({
    syncState: 'synced',
    syncError: null,
    remoteListingId: server.getAccount(EMAIL).listings.get(groupId).remoteListingId,
    lastSyncedAt: expect.any(String),
  });
});

test('a rejected group has the server’s message', async () => {
  const { fields, server, groupId, publishListings } = await renderDeviceFields();
  server.errors.putListing = new ApiError(409, 'listing_quota_exceeded', 'quota is 0');
  await publishListings();
  expect(fields.getListingFields(groupId)).toMatchObject({
    syncState: 'error',
    syncError: 'quota is 0',
  });
});

test('a photo that was never uploaded is local', async () => {
  const { fields } = await renderDeviceFields();
  expect(fields.getUploadFields('photo-id')).toEqual({ remoteKey: null, uploadState: 'local' });
});
