import { createMemoryCloudDrive, type CloudDrive } from '@/dev/fakes/cloudDrive';
import { createFakeCloudFiles, type FakeCloudFiles } from '@/dev/fakes/cloudFiles';
import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '@/dev/fakes/secureStorage';
import { createRandom } from '@/dev/sampleData/random';
import type { Command } from '@/lib/domain/command';
import { addPhotos } from '@/lib/domain/photos/commands';
import { getPhotoPath } from '@/lib/domain/photos/paths';
import { mapRecordTypes, type Records } from '@/lib/domain/records';
import type { BaseRecord, RecordType } from '@/lib/domain/schemas';
import { pickCounts } from '@/lib/domain/stock/counts';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { createRecordStore, type RecordStore } from '@/lib/store/recordStore';
import { serializeShards } from '@/lib/store/shards';
import { createCloudSync, type CloudSync } from '@/lib/sync/cloud/cloudSync';
import { compareStrings } from '@/lib/utils/text';

import { FishRoomBuilder } from './FishRoomBuilder';

export const START_TIME = Date.parse('2027-03-01T12:00:00.000Z');

let deviceCount = 0;

/** Bytes that are particular to `photoId`, between a JPEG's start and end markers. */
export function createJpegBytes(photoId: string): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, ...new TextEncoder().encode(photoId), 0xff, 0xd9]);
}

/** The records of each type in id order, for comparing devices. */
export function listSortedRecords(records: Records): Record<RecordType, BaseRecord[]> {
  return mapRecordTypes((type) =>
    records[type].listAll().sort((left, right) => compareStrings(left.id, right.id))
  );
}

/** An install of the app without its screens: a record store and a sync engine over fakes. */
export class CloudDevice {
  time = START_TIME;
  isOnline = true;
  readonly documents = createMemoryFileStore();
  readonly cloudFiles: FakeCloudFiles;
  readonly generateId: () => string;
  storage = createMemoryStorage();
  secureStorage = createFakeSecureStorage(createMemoryStorage());
  readonly network = { isOnline: async () => this.isOnline, subscribe: () => () => {} };
  recordStore!: RecordStore;
  cloudSync!: CloudSync;

  constructor(
    readonly drive: CloudDrive = createMemoryCloudDrive(),
    seed = 5000 + ++deviceCount
  ) {
    this.cloudFiles = createFakeCloudFiles(this.documents, drive);
    this.generateId = createRandom(seed).generateId;
  }

  get records(): Records {
    return this.recordStore.state.getState().records;
  }

  get status() {
    return this.cloudSync.state.getState().status;
  }

  /** Starts the app, or restarts it. `records` replaces what is stored. */
  async launch(records?: Records): Promise<this> {
    if (records) await this.storage.setMany(await serializeShards(records));
    const { storage, generateId } = this;
    const getNow = () => new Date(this.time);
    this.recordStore = createRecordStore({ storage, generateId, getNow });
    await this.recordStore.open();
    this.cloudSync = createCloudSync({ services: this, recordStore: this.recordStore, getNow });
    return this;
  }

  commit<Input>(command: Command<Input>, input: Input) {
    return this.recordStore.commit(command, input);
  }

  async addPhoto(tankId: string): Promise<string> {
    const id = this.generateId();
    await this.documents.writeBytes(getPhotoPath(id), createJpegBytes(id));
    await this.commit(addPhotos, { ownerType: 'tank', ownerId: tankId, photos: [{ id }] });
    return id;
  }

  getCounts(groupId: string) {
    return pickCounts(requireGroup(this.records, groupId));
  }
}

/** Syncs each device twice, so that each sees what the later ones wrote. */
export async function syncDevices(...devices: CloudDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.cloudSync.syncNow();
}

/** A phone and a tablet that have synced one tank with 10 unsexed fish and one log entry. */
export async function createSyncedDevices() {
  const builder = new FishRoomBuilder(new Date(START_TIME - 60_000));
  const tankId = builder.addTank('Rack A1');
  const groupId = builder.addGroup(tankId, { unsexed: 10 });
  const entryId = builder.addLogEntry(tankId, { waterChangePct: 30 });
  const phone = await new CloudDevice().launch(builder.records);
  const tablet = await new CloudDevice(phone.drive).launch();
  await syncDevices(phone, tablet);
  return { phone, tablet, tankId, groupId, entryId };
}
