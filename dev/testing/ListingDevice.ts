import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import type { Command } from '@/lib/domain/command';
import { getListingStatus } from '@/lib/domain/listings/status';
import { addPhotos } from '@/lib/domain/photos/commands';
import { getPhotoPath } from '@/lib/domain/photos/paths';
import type { Records } from '@/lib/domain/records';
import { markSold } from '@/lib/domain/sales/commands';
import { updateGroup, type GroupFields } from '@/lib/domain/stock/groups';
import type { Services } from '@/lib/services/services';
import { createRuntime, type Runtime } from '@/lib/store/runtime';
import { createListingSync, type ListingSync } from '@/lib/sync/listings/listingSync';
import { DEBOUNCE_MS, startListingScheduler } from '@/lib/sync/listings/scheduler';
import { createRandom } from '@/dev/sampleData/random';

import { US_LOCALE } from './locales';
import { MemoryServer, SIGN_IN_CODE } from './MemoryServer';
import { createCounts, StockFixture } from './stockFixtures';
import { createStorageWithRecords } from './testStore';

export const EMAIL = 'breeder@example.com';
export const MINUTE_MS = 60_000;

let deviceCount = 0;

/** Awaits `promise` under Jest's fake timers, which the record store needs in order to yield. */
export async function awaitWithFakeTimers<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => void (isSettled = true);
  promise.then(markSettled, markSettled);
  do await jest.advanceTimersByTimeAsync(1);
  while (!isSettled);
  return promise;
}

/** One phone with listing sync and its scheduler. Requires Jest's fake timers. */
export class ListingDevice {
  runtime!: Runtime;
  sync!: ListingSync;
  scheduler?: ReturnType<typeof startListingScheduler>;
  private networkListener?: (isOnline: boolean) => void;
  private services!: Services;

  static async create(server: MemoryServer, records: Records): Promise<ListingDevice> {
    const device = new ListingDevice();
    device.services = {
      storage: await awaitWithFakeTimers(createStorageWithRecords(records)),
      documents: createMemoryFileStore(),
      backend: server.createClient(),
      locale: US_LOCALE,
      generateId: createRandom(500 + ++deviceCount).generateId,
      network: {
        isOnline: async () => true,
        subscribe(listener) {
          device.networkListener = listener;
          return () => (device.networkListener = undefined);
        },
      },
    } satisfies Partial<Services> as unknown as Services;
    await device.launch();
    return device;
  }

  /** Discards everything in memory, as killing the app does. */
  async launch(): Promise<void> {
    this.scheduler?.stop();
    this.runtime = createRuntime(this.services);
    await awaitWithFakeTimers(this.runtime.recordStore.open());
    this.sync = createListingSync(this.runtime);
    await this.sync.loading;
    this.updateScheduler();
    this.sync.state.subscribe(({ phase }, previous) => {
      if (phase !== previous.phase) this.updateScheduler();
    });
    await jest.advanceTimersByTimeAsync(0);
  }

  private updateScheduler(): void {
    this.scheduler?.stop();
    const isConnected = this.state.phase === 'connected';
    this.scheduler = isConnected ? startListingScheduler(this.sync, this.runtime) : undefined;
  }

  get state() {
    return this.sync.state.getState();
  }

  getStatus(groupId: string) {
    const { accountState, remoteListings } = this.state;
    const { records } = this.runtime.recordStore.state.getState();
    return getListingStatus({ records, currency: 'USD', accountState }, remoteListings, groupId);
  }

  async connect(email = EMAIL): Promise<void> {
    await this.sync.signIn(email, SIGN_IN_CODE);
    await this.sync.startPublishing();
    await this.waitForDebounce();
  }

  async reportNetwork(isOnline: boolean): Promise<void> {
    this.networkListener?.(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  waitForDebounce(): Promise<void> {
    return jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  }

  commit<Input>(command: Command<Input>, input: Input) {
    return awaitWithFakeTimers(this.runtime.recordStore.commit(command, input));
  }

  async commitAndSync<Input>(command: Command<Input>, input: Input) {
    const { changes } = await this.commit(command, input);
    await this.waitForDebounce();
    return changes;
  }

  editGroup(groupId: string, fields: Partial<GroupFields>) {
    return this.commitAndSync(updateGroup, { groupId, ...fields });
  }

  sellMales(groupId: string, count: number) {
    const sale = { groupId, counts: createCounts(count, 0, 0), price: 10, currency: 'USD' };
    return this.commitAndSync(markSold, sale);
  }

  writePhotoFile(photoId: string): Promise<void> {
    return this.services.documents.writeBytes(getPhotoPath(photoId), new Uint8Array(1));
  }

  async addPhoto(groupId: string, { hasFile = true } = {}): Promise<string> {
    const id = this.services.generateId();
    if (hasFile) await this.writePhotoFile(id);
    await this.commitAndSync(addPhotos, { ownerType: 'stock', ownerId: groupId, photos: [{ id }] });
    return id;
  }
}

/** A connected device with one group of 10 males, which is for sale unless `fields` says not. */
export async function connectDevice(fields: Partial<GroupFields> = {}) {
  const fixture = new StockFixture(createCounts(10, 0, 0), { listForSale: true, ...fields });
  const server = new MemoryServer();
  const device = await ListingDevice.create(server, fixture.records);
  await device.connect();
  server.requests = [];
  const { listings, photos } = server.getAccount(EMAIL);
  return { fixture, groupId: fixture.groupId, server, device, listings, photos };
}
