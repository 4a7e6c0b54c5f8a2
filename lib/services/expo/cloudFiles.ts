import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { CloudStorage, CloudStorageError, CloudStorageErrorCode } from 'react-native-cloud-storage';

import { CloudWriteError, type CloudFiles } from '@/lib/services/cloudFiles';

const { DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND } = CloudStorageErrorCode;
const { READ_ERROR, STAT_ERROR, WRITE_ERROR } = CloudStorageErrorCode;

/** Before iOS 17, a file that is not downloaded is listed as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function getPlaceholderPath(path: string): string {
  return path.replace(/[^/]+$/, '.$&.icloud');
}

/** The library takes plain paths, not URIs. */
function getPlainPath(file: File): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

function hasErrorCode(error: unknown, codes: CloudStorageErrorCode[]): boolean {
  return error instanceof CloudStorageError && codes.includes(error.code);
}

/** Resolves with null when `request` fails with one of `codes`. */
async function ignoreErrorCodes<Result>(
  codes: CloudStorageErrorCode[],
  request: Promise<Result>
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, codes)) return null;
    throw error;
  }
}

async function convertWriteError(path: string, request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (cause) {
    if (!hasErrorCode(cause, [WRITE_ERROR])) throw cause;
    throw new CloudWriteError(`cannot write ${path} to the iCloud container`, { cause });
  }
}

/** Uses the library's default scope: the container's root, which the Files app does not show. */
export function createCloudFiles(): CloudFiles {
  return {
    async getAvailability() {
      // On Android the library would talk to Google Drive.
      if (Platform.OS !== 'ios') return 'unsupported';
      if (!(await CloudStorage.isCloudAvailable())) return 'signedOut';
      // The container does not resolve while iCloud Drive is off for this app.
      const rootExists = await ignoreErrorCodes([DIRECTORY_NOT_FOUND], CloudStorage.exists('/'));
      return rootExists === null ? 'signedOut' : 'available';
    },
    async listNames(directoryPath) {
      if (!(await CloudStorage.exists(directoryPath))) return [];
      const names = await CloudStorage.readdir(directoryPath);
      return [...new Set(names.map((name) => name.replace(PLACEHOLDER_PATTERN, '$1')))];
    },
    createDirectory: async (path) => convertWriteError(path, CloudStorage.mkdir(path)),
    async requestFileVersion(path) {
      await ignoreErrorCodes([FILE_NOT_DOWNLOADABLE], CloudStorage.triggerSync(path));
      const stat = await ignoreErrorCodes([FILE_NOT_FOUND, STAT_ERROR], CloudStorage.stat(path));
      if (stat) return `${stat.mtimeMs}:${stat.size}`;
      const placeholderPath = getPlaceholderPath(path);
      await ignoreErrorCodes([FILE_NOT_DOWNLOADABLE], CloudStorage.triggerSync(placeholderPath));
      return null;
    },
    readText: async (path) =>
      ignoreErrorCodes([FILE_NOT_FOUND, READ_ERROR], CloudStorage.readFile(path)),
    writeText: async (path, text) => convertWriteError(path, CloudStorage.writeFile(path, text)),
    async uploadFile(path, documentPath) {
      const sourcePath = getPlainPath(new File(Paths.document, documentPath));
      const options = { mimeType: 'application/octet-stream' };
      const request = convertWriteError(path, CloudStorage.uploadFile(path, sourcePath, options));
      await ignoreErrorCodes([FILE_NOT_FOUND], request);
    },
    async downloadFile(path, documentPath) {
      const destination = new File(Paths.document, documentPath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      if (destination.exists) destination.delete();
      // Without a scope, the static `downloadFile` only calls `triggerSync`; the instance's copies.
      const request = CloudStorage.getDefaultInstance().downloadFile(
        path,
        getPlainPath(destination)
      );
      // A copy fails with WRITE_ERROR also when its source cannot be fetched.
      await ignoreErrorCodes([FILE_NOT_FOUND, STAT_ERROR, WRITE_ERROR], request);
      return destination.exists;
    },
    async removeFile(path) {
      for (const candidatePath of [path, getPlaceholderPath(path)]) {
        if (await CloudStorage.exists(candidatePath)) await CloudStorage.unlink(candidatePath);
      }
    },
  };
}
