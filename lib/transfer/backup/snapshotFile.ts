import type { Records } from '@/lib/domain/records';
import { RECORD_TYPES, type RecordType } from '@/lib/domain/schemas';
import { ignoreProgress, scaleProgress } from '@/lib/domain/slicedTask';
import type { ReadableFile } from '@/lib/services/files';

import {
  COLLECTION_NAMES,
  parseCollections,
  parseHeader,
  type Backup,
  type ReadOptions,
} from './backup';
import { countRecords } from './backupDocument';
import { BackupError } from './errors';
import { createJsonArraySource, createTextSource, readJson } from './json';
import { summarySchema, type SnapshotSummary } from './snapshotSummary';
import type { ByteSource } from './streams';
import { openZip, type ZipEntry } from './zipReader';
import { createZipSource } from './zipWriter';

const SNAPSHOT_FORMAT = 'shoalbook-snapshot';
const MANIFEST_NAME = 'manifest.json';

export function createSnapshotSource(
  records: Records,
  manifest: SnapshotSummary & { version: number; createdAt: string },
  onProgress = ignoreProgress
): ByteSource {
  const totalCount = countRecords(records);
  let writtenCount = 0;
  function reportRecord(record: object): object {
    onProgress(writtenCount++ / totalCount);
    return record;
  }
  const manifestText = JSON.stringify({ format: SNAPSHOT_FORMAT, ...manifest });
  return createZipSource([
    { name: MANIFEST_NAME, source: createTextSource(manifestText) },
    ...RECORD_TYPES.map(<Type extends RecordType>(type: Type) => ({
      name: `${COLLECTION_NAMES[type]}.json`,
      source: createJsonArraySource(records[type], reportRecord),
    })),
  ]);
}

function readManifest(entries: ZipEntry[]): Promise<unknown> {
  const entry = entries.find(({ name }) => name === MANIFEST_NAME);
  if (!entry) throw new BackupError('damaged', `snapshot has no ${MANIFEST_NAME}`);
  return readJson(entry);
}

export async function readSnapshotSummary(file: ReadableFile): Promise<SnapshotSummary> {
  return summarySchema.parse(await readManifest(await openZip(file)));
}

export async function readSnapshotFile(file: ReadableFile, options: ReadOptions): Promise<Backup> {
  const { onProgress = ignoreProgress, migrations } = options;
  const entries = await openZip(file);
  const header = parseHeader(await readManifest(entries), SNAPSHOT_FORMAT, migrations);

  const totalSize = entries.reduce((size, entry) => size + entry.size, 0);
  const collections: Record<string, unknown> = {};
  let start = 0;
  for (const entry of entries) {
    const end = start + entry.size / totalSize / 2;
    const name = entry.name.replace(/\.json$/, '');
    collections[name] = await readJson(entry, scaleProgress(onProgress, start, end));
    start = end;
  }
  const records = await parseCollections(collections, header.version, {
    ...options,
    onProgress: scaleProgress(onProgress, 0.5, 1),
  });
  return { createdAt: header.createdAt, records, photoSources: new Map() };
}
