import type { Records } from '@/lib/domain/records';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@/lib/domain/schemas';
import type { ProgressListener } from '@/lib/domain/slicedTask';
import { NO_FISH, pickCounts } from '@/lib/domain/stock/counts';
import { findGroup } from '@/lib/domain/stock/selectors';
import { SCHEMA_VERSION } from '@/lib/store/migrations';

import { COLLECTION_NAMES } from './backup';
import { createJsonArraySource, createTextSource } from './json';
import { assertWithinLimit, MAX_JSON_BYTES } from './limits';
import type { ByteSink, ByteSource } from './streams';

export const BACKUP_FORMAT = 'shoalbook-backup';
/** The name of the JSON document inside a ZIP backup. */
export const DOCUMENT_ENTRY_NAME = 'records.json';

export interface ListingFields {
  remoteListingId: string | null;
  syncState: 'none' | 'pending' | 'synced' | 'error';
  syncError: string | null;
  lastSyncedAt: string | null;
}

export interface UploadFields {
  remoteKey: string | null;
  uploadState: 'local' | 'uploaded' | 'failed';
}

/** What this device knows of the online account. It is exported, and never restored. */
export interface DeviceFields {
  getListingFields(groupId: string): ListingFields;
  getUploadFields(photoId: string): UploadFields;
}

/** The fields of a device with no connected account. */
export const OFFLINE_DEVICE_FIELDS: DeviceFields = {
  getListingFields: () => ({
    remoteListingId: null,
    syncState: 'none',
    syncError: null,
    lastSyncedAt: null,
  }),
  getUploadFields: () => ({ remoteKey: null, uploadState: 'local' }),
};

export interface DocumentInput {
  records: Records;
  deviceFields: DeviceFields;
  now: Date;
}

type Exporters = { [Type in RecordType]?: (record: RecordOf<Type>) => object };

function createExporters({ records, deviceFields }: DocumentInput): Exporters {
  return {
    stockGroup(stored) {
      const group = findGroup(records, stored.id);
      return {
        ...stored,
        ...pickCounts(group ?? NO_FISH),
        status: group?.status ?? 'archived',
        ...deviceFields.getListingFields(stored.id),
      };
    },
    photo: (photo) => ({ ...photo, ...deviceFields.getUploadFields(photo.id) }),
  };
}

export function countRecords(records: Records): number {
  return RECORD_TYPES.reduce((count, type) => count + records[type].size, 0);
}

/** Streams the JSON backup. It refuses to grow past the size that a restore accepts. */
export function createDocumentSource(
  input: DocumentInput,
  onProgress: ProgressListener
): ByteSource {
  const { records, now } = input;
  const exporters = createExporters(input);
  const totalCount = Math.max(1, countRecords(records));

  return async (sink) => {
    let exportedCount = 0;
    let byteCount = 0;
    const writeChunk: ByteSink = (chunk) => {
      byteCount += chunk.length;
      assertWithinLimit('JSON backup size', byteCount, MAX_JSON_BYTES);
      onProgress(exportedCount / totalCount);
      return sink(chunk);
    };
    const writeText = (text: string) => createTextSource(text)(writeChunk);

    function writeTable<Type extends RecordType>(type: Type): Promise<void> {
      return createJsonArraySource<RecordOf<Type>>(records[type], (record) => {
        exportedCount += 1;
        return exporters[type]?.(record) ?? record;
      })(writeChunk);
    }

    const header = { format: BACKUP_FORMAT, version: SCHEMA_VERSION, createdAt: now.toISOString() };
    await writeText(JSON.stringify(header).slice(0, -1));
    for (const type of RECORD_TYPES) {
      await writeText(`,\n"${COLLECTION_NAMES[type]}":`);
      await writeTable(type);
    }
    await writeText('}\n');
  };
}
