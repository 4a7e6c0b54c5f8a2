import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createReadableFile } from '@/dev/fakes/memoryFiles';
import { buildBackupRoom, createDevice, listRecords } from '@/dev/testing/backupTesting';

import { BackupError } from './errors';
import { MAX_ARCHIVE_BYTES, MAX_JSON_BYTES } from './limits';
import { readBackup } from './readBackup';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const { records } = buildBackupRoom();
let json: string;
let zip: Uint8Array;

beforeAll(async () => {
  const device = await createDevice(records);
  json = strFromU8(await device.exportBytes('json'));
  zip = await device.exportBytes('zip');
});

const readBytes = (bytes: Uint8Array) => readBackup(createReadableFile('backup', bytes));
const editDocument = (fields: object) =>
  strToU8(JSON.stringify({ ...JSON.parse(json), ...fields }));
const addEntry = (name: string) => zipSync({ ...unzipSync(zip), [name]: strToU8('{}') });

function renameEntries(rename: (name: string) => string) {
  const entries = Object.entries(unzipSync(zip));
  return Object.fromEntries(entries.map(([name, bytes]) => [rename(name), bytes]));
}

/** Overwrites a 32-bit field of the first central directory header. */
function patchHeader(bytes: Uint8Array, fieldOffset: number, value: number): Uint8Array {
  const patched = Buffer.from(bytes);
  patched.writeUInt32LE(value, patched.indexOf(DIRECTORY_SIGNATURE) + fieldOffset);
  return new Uint8Array(patched);
}

describe('files as users have them', () => {
  it.each([
    ['a byte order mark', () => strToU8(`\uFEFF${json}`)],
    [
      'indentation and CRLF',
      () => strToU8(JSON.stringify(JSON.parse(json), null, 2).replaceAll('\n', '\r\n')),
    ],
    ['fields that it does not know', () => editDocument({ comment: 'mine' })],
    ['a ZIP around it', () => zipSync({ 'Shoalbook-records (1).json': strToU8(json) })],
  ])('reads a JSON export with %s', async (_title, createBytes) => {
    expect(listRecords((await readBytes(createBytes())).records)).toEqual(listRecords(records));
  });

  it.each([
    [
      'by macOS, inside a directory',
      () =>
        zipSync({
          '__MACOSX/Mein Backup ü/._records.json': strToU8('resource fork'),
          'Mein Backup ü/.DS_Store': strToU8(''),
          ...renameEntries((name) => `Mein Backup ü/${name}`),
        }),
    ],
    [
      'with backslashes',
      () => zipSync(renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))),
    ],
    ['without compression', () => zipSync(unzipSync(zip), { level: 0 })],
  ])('reads a backup that was zipped again %s', async (_title, createBytes) => {
    const backup = await readBytes(createBytes());
    expect(listRecords(backup.records)).toEqual(listRecords(records));
    expect(backup.photoSources.size).toBe(2);
  });

  it('decodes characters that straddle a chunk boundary', async () => {
    const [entry] = records.logEntry.listUndeleted();
    const { generateId } = buildBackupRoom();
    const text = '🐟魚'.repeat(1000);
    const logEntries = Array.from({ length: 30 }, () => ({ ...entry, id: generateId(), text }));
    const backup = await readBytes(editDocument({ logEntries }));
    expect(new Set(backup.records.logEntry.listAll().map((item) => item.text))).toEqual(
      new Set([text])
    );
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', () => new Uint8Array(), 'notBackup'],
    ['a CSV file', () => strToU8('Tank,Species\nA1,Guppy'), 'notBackup'],
    ['other JSON', () => strToU8('{"tanks":[]}'), 'notBackup'],
    ['another ZIP', () => zipSync({ 'xl/workbook.xml': strToU8('<xml/>') }), 'notBackup'],
    ['a ZIP of two backups', () => addEntry('old/records.json'), 'severalBackups'],
    ['truncated JSON', () => strToU8(json.slice(0, -40)), 'damaged'],
    ['a missing collection', () => editDocument({ sales: undefined }), 'damaged'],
    ['a version that is not a number', () => editDocument({ version: '1' }), 'damaged'],
    ['a truncated ZIP', () => zip.slice(0, -40), 'damaged'],
    ['a wrong CRC', () => patchHeader(zip, 16, 1), 'damaged'],
    ['an entry larger than it declares', () => patchHeader(zip, 24, 100), 'damaged'],
    ['an encrypted entry', () => patchHeader(zip, 8, 0x00080001), 'unsupportedZip'],
    ['a newer version', () => strToU8('{"format":"shoalbook-backup","version":2}'), 'newerVersion'],
    ['an unpacked size past the limit', () => patchHeader(zip, 24, MAX_ARCHIVE_BYTES), 'tooLarge'],
    ['a document entry past the limit', () => patchHeader(zip, 24, MAX_JSON_BYTES + 1), 'tooLarge'],
  ])('refuses %s', async (_title, createBytes, reason) => {
    await expect(readBytes(createBytes())).rejects.toMatchObject({ reason });
  });

  it.each(['../x.jpg', 'photos/../../x.jpg', '/etc/x', 'C:/x', '..\\x.jpg', '__MACOSX/../../x'])(
    'refuses the entry path %s',
    async (name) => {
      await expect(readBytes(addEntry(name))).rejects.toMatchObject({ reason: 'unsafePath' });
    }
  );

  it('names the field of an invalid record', async () => {
    const photos = [{ ...records.photo.listAll()[0], localPath: '../snapshots/x.zip' }];
    await expect(readBytes(editDocument({ photos }))).rejects.toMatchObject({
      reason: 'invalidRecord',
      location: 'photos[0].localPath',
    });
  });

  it('names a repeated id', async () => {
    const tanks = [...records.tank.listAll(), ...records.tank.listAll()];
    await expect(readBytes(editDocument({ tanks }))).rejects.toMatchObject({
      location: 'tanks[1].id',
    });
  });

  it.each([
    ['JSON', '{', MAX_JSON_BYTES + 1],
    ['ZIP', 'PK', MAX_ARCHIVE_BYTES + 1],
  ])('refuses a %s file past the limit from its first bytes', async (_title, prefix, size) => {
    const readRange = jest.fn(async () => strToU8(prefix));
    await expect(readBackup({ name: 'backup', size, readRange })).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(readRange.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('either refuses a ZIP with one corrupt byte or reads the same records', async () => {
    const bytes = zipSync({ 'records.json': strToU8(json) });
    await fc.assert(
      fc.asyncProperty(
        fc.nat(bytes.length - 1),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          const corrupted = bytes.slice();
          corrupted[index] ^= mask;
          const result = await readBytes(corrupted).catch((error) => error);
          if (result instanceof Error) expect(result).toBeInstanceOf(BackupError);
          else expect(listRecords(result.records)).toEqual(listRecords(records));
        }
      ),
      { seed: 1, numRuns: 500 }
    );
  });
});
