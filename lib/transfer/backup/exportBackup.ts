import { scaleProgress, type ProgressListener } from '@/lib/domain/slicedTask';
import type { FileStore, ReadableFile } from '@/lib/services/files';
import type { SharedFile } from '@/lib/services/sharing';
import { toCalendarDate } from '@/lib/utils/dates';
import { createTimeSlicer } from '@/lib/utils/scheduling';

import {
  countRecords,
  createDocumentSource,
  DOCUMENT_ENTRY_NAME,
  type DocumentInput,
} from './backupDocument';
import { assertWithinLimit, MAX_ARCHIVE_BYTES, MAX_PHOTO_BYTES } from './limits';
import { createFileSource, writeFileAtomically, type ByteSource } from './streams';
import { createZipSource, type ZipInput } from './zipWriter';

const EXPORT_DIRECTORY = 'backup-export';
const MIME_TYPES = { json: 'application/json', zip: 'application/zip' };
/** For the progress bar: a record takes about as long to export as this many photo bytes. */
const BYTES_PER_RECORD = 2000;

export type BackupFormat = keyof typeof MIME_TYPES;

export interface ExportInput extends DocumentInput {
  documents: FileStore;
  cache: FileStore;
  onProgress: ProgressListener;
}

export interface ExportResult {
  file: SharedFile;
  /** Photos left out of a ZIP because this device does not hold their files. */
  missingPhotoCount: number;
}

/**
 * Writes a file for the share sheet. It stays until the next export, because on Android the
 * receiving app may still be reading it after the sheet closes.
 */
export async function writeExportFile(
  cache: FileStore,
  { title, now, format }: { title: string; now: Date; format: BackupFormat },
  source: ByteSource
): Promise<SharedFile> {
  const name = `${title}-${toCalendarDate(now)}.${format}`;
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await cache.remove(EXPORT_DIRECTORY);
  await writeFileAtomically(cache, { path, temporaryPath: `${path}.tmp` }, source);
  return { uri: cache.getUri(path), name, mimeType: MIME_TYPES[format] };
}

export async function exportJsonBackup(input: ExportInput): Promise<ExportResult> {
  const source = createDocumentSource(input, input.onProgress);
  const naming = { title: 'Shoalbook-records', now: input.now, format: 'json' } as const;
  return { file: await writeExportFile(input.cache, naming, source), missingPhotoCount: 0 };
}

async function openPhotoFiles(documents: FileStore, paths: Iterable<string>) {
  const yieldIfDue = createTimeSlicer();
  const files = new Map<string, ReadableFile>();
  for (const path of paths) {
    if (await documents.exists(path)) files.set(path, await documents.openReader(path));
    await yieldIfDue();
  }
  return files;
}

export async function exportZipBackup(input: ExportInput): Promise<ExportResult> {
  const { records, documents, cache, now, onProgress } = input;
  const photoPaths = new Set(records.photo.listUndeleted().map((photo) => photo.localPath));
  const photoFiles = await openPhotoFiles(documents, photoPaths);
  const photoSize = Array.from(photoFiles.values()).reduce((size, file) => size + file.size, 0);
  assertWithinLimit('total photo size', photoSize, MAX_ARCHIVE_BYTES);

  let completedWork = Math.max(1, countRecords(records)) * BYTES_PER_RECORD;
  const totalWork = completedWork + photoSize;
  const onDocumentProgress = scaleProgress(onProgress, 0, completedWork / totalWork);
  const photoInputs = Array.from(photoFiles, ([name, file]): ZipInput => {
    assertWithinLimit(`${name} size`, file.size, MAX_PHOTO_BYTES);
    const source: ByteSource = (sink) =>
      createFileSource(file)((chunk) => {
        completedWork += chunk.length;
        onProgress(completedWork / totalWork);
        return sink(chunk);
      });
    return { name, source, isCompressed: true };
  });
  const source = createZipSource([
    { name: DOCUMENT_ENTRY_NAME, source: createDocumentSource(input, onDocumentProgress) },
    ...photoInputs,
  ]);
  return {
    file: await writeExportFile(cache, { title: 'Shoalbook-backup', now, format: 'zip' }, source),
    missingPhotoCount: photoPaths.size - photoFiles.size,
  };
}
