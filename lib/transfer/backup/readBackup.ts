import { ignoreProgress, scaleProgress } from '@/lib/domain/slicedTask';
import type { ReadableFile } from '@/lib/services/files';

import { parseCollections, parseHeader, type Backup, type ReadOptions } from './backup';
import { BACKUP_FORMAT, DOCUMENT_ENTRY_NAME } from './backupDocument';
import { BackupError } from './errors';
import { readJson } from './json';
import { assertWithinLimit, MAX_PHOTO_BYTES } from './limits';
import { createFileSource, type ByteSource } from './streams';
import { isZipFile, openZip, type ZipEntry } from './zipReader';

const PROBE_BYTES = 256;
/** The resource forks that macOS adds to an archive. */
const METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

async function readDocument(entry: ZipEntry, options: ReadOptions) {
  const { onProgress = ignoreProgress, migrations } = options;
  const document = await readJson(entry, scaleProgress(onProgress, 0, 0.5));
  const { version, createdAt } = parseHeader(document, BACKUP_FORMAT, migrations);
  const records = await parseCollections(document as Record<string, unknown>, version, {
    ...options,
    onProgress: scaleProgress(onProgress, 0.5, 1),
  });
  return { createdAt, records };
}

/** An archive that the OS made holds the backup in a directory, or a JSON export by its own name. */
function findDocumentEntry(entries: ZipEntry[]): ZipEntry {
  const jsonEntries = entries.filter(({ name }) => name.endsWith('.json'));
  const namedEntries = jsonEntries.filter(({ name }) =>
    `/${name}`.endsWith(`/${DOCUMENT_ENTRY_NAME}`)
  );
  const [entry, ...otherEntries] = namedEntries.length > 0 ? namedEntries : jsonEntries;
  if (entry && otherEntries.length === 0) return entry;
  throw new BackupError(
    namedEntries.length > 1 ? 'severalBackups' : 'notBackup',
    `ZIP has ${namedEntries.length} entries named ${DOCUMENT_ENTRY_NAME}`
  );
}

async function readZipBackup(file: ReadableFile, options: ReadOptions): Promise<Backup> {
  const entries = (await openZip(file)).filter(({ name }) => !METADATA_PATTERN.test(name));
  const documentEntry = findDocumentEntry(entries);
  const { createdAt, records } = await readDocument(documentEntry, options);

  const directory = documentEntry.name.slice(0, documentEntry.name.lastIndexOf('/') + 1);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const photoSources = new Map<string, ByteSource>();
  // Only a validated record's `localPath` is ever written to, never an entry's name.
  for (const { localPath } of records.photo.listUndeleted()) {
    const entry = entriesByName.get(directory + localPath);
    if (!entry) continue;
    assertWithinLimit(`${entry.name} size`, entry.size, MAX_PHOTO_BYTES);
    photoSources.set(localPath, entry.source);
  }
  return { createdAt, records, photoSources };
}

/** Reads a JSON or ZIP backup, whatever its file name. Throws `BackupError`. */
export async function readBackup(file: ReadableFile, options: ReadOptions = {}): Promise<Backup> {
  if (await isZipFile(file)) return readZipBackup(file, options);
  const prefix = new TextDecoder().decode(await file.readRange(0, PROBE_BYTES));
  if (!prefix.trimStart().startsWith('{')) {
    throw new BackupError('notBackup', `${file.name} is neither a ZIP nor a JSON object`);
  }
  const entry = { name: file.name, size: file.size, source: createFileSource(file) };
  return { ...(await readDocument(entry, options)), photoSources: new Map() };
}
