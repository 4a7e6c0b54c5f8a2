import { Platform, TurboModuleRegistry } from 'react-native';

import { CloudWriteError } from '@/lib/services/cloudFiles';

/** Stands in for the library's Swift module, so that its JavaScript runs as on a phone. */
const nativeModule = {
  isCloudAvailable: jest.fn(),
  fileExists: jest.fn(),
  listFiles: jest.fn(),
  triggerSync: jest.fn(),
  statFile: jest.fn(),
  readFile: jest.fn(),
  createFile: jest.fn(),
  uploadFile: jest.fn(),
  downloadFile: jest.fn(),
  deleteFile: jest.fn(),
};

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///My%20App/Documents' },
  File: class {
    uri: string;
    exists = false;
    parentDirectory = { create: () => {} };
    constructor(root: string, path: string) {
      this.uri = `${root}/${path}`;
    }
  },
}));

jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name === 'CloudStorageCloudKit' ? nativeModule : null) as never);

const cloudFiles = jest
  .requireActual<typeof import('./cloudFiles')>('./cloudFiles')
  .createCloudFiles();

beforeEach(() => {
  for (const method of Object.values(nativeModule)) method.mockReset().mockResolvedValue(null);
  nativeModule.isCloudAvailable.mockResolvedValue(true);
  nativeModule.fileExists.mockResolvedValue(true);
});

test('is available with an account and a container', async () => {
  expect(await cloudFiles.getAvailability()).toBe('available');
});

test('is unsupported on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const availability = await cloudFiles.getAvailability();
  platform.restore();
  expect(availability).toBe('unsupported');
});

test('is signed out without an account', async () => {
  nativeModule.isCloudAvailable.mockResolvedValue(false);
  expect(await cloudFiles.getAvailability()).toBe('signedOut');
});

test('is signed out when the container does not resolve', async () => {
  nativeModule.fileExists.mockRejectedValue({ code: 'ERR_DIRECTORY_NOT_FOUND' });
  expect(await cloudFiles.getAvailability()).toBe('signedOut');
});

test('lists a placeholder under the name of its file', async () => {
  nativeModule.listFiles.mockResolvedValue(['.tank.json.icloud', 'room.json']);
  expect(await cloudFiles.listNames('devices/a')).toEqual(['tank.json', 'room.json']);
});

test('starts the download of a file that has no local copy', async () => {
  nativeModule.statFile.mockRejectedValue({ code: 'ERR_FILE_NOT_FOUND' });
  nativeModule.triggerSync.mockRejectedValueOnce({ code: 'ERR_FILE_NOT_DOWNLOADABLE' });
  expect(await cloudFiles.requestFileVersion('photos/a.jpg')).toBeNull();
  expect(nativeModule.triggerSync).toHaveBeenLastCalledWith('photos/.a.jpg.icloud', 'app_data');
});

test('derives a version from the modification time and the size', async () => {
  nativeModule.statFile.mockResolvedValue({ mtimeMs: 1500.25, size: 42 });
  expect(await cloudFiles.requestFileVersion('devices/a/tank.json')).toBe('1500.25:42');
});

test('reads an unreadable file as null', async () => {
  nativeModule.readFile.mockRejectedValue({ code: 'ERR_READ_ERROR' });
  expect(await cloudFiles.readText('devices/a/tank.json')).toBeNull();
});

test('reports a failed write as CloudWriteError', async () => {
  nativeModule.createFile.mockRejectedValue({ code: 'ERR_WRITE_ERROR' });
  await expect(cloudFiles.writeText('devices/a/tank.json', '')).rejects.toThrow(CloudWriteError);
});

test('uploads from a plain, decoded path', async () => {
  await cloudFiles.uploadFile('photos/a.jpg', 'photos/a.jpg');
  expect(nativeModule.uploadFile.mock.calls[0][1]).toBe('/My App/Documents/photos/a.jpg');
});

test('downloads to a plain, decoded path', async () => {
  await cloudFiles.downloadFile('photos/a.jpg', 'a.tmp');
  expect(nativeModule.downloadFile.mock.calls).toEqual([
    ['photos/a.jpg', '/My App/Documents/a.tmp', 'app_data'],
  ]);
});

test('removes a file that is present only as a placeholder', async () => {
  nativeModule.fileExists.mockImplementation(async (path) => path.endsWith('.icloud'));
  await cloudFiles.removeFile('photos/a.jpg');
  expect(nativeModule.deleteFile.mock.calls).toEqual([['photos/.a.jpg.icloud', 'app_data']]);
});
