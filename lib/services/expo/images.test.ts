import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createImageService } from './images';

jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const images = createImageService();

function mockOriginal(width, height) {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'resized' }) };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  Paths.availableDiskSpace = 1e9;
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])(
  'the longer side of a %i × %i image is limited, never enlarged',
  async (width, height, expected) => {
    const context = mockOriginal(width, height);

    await images.resizeImage('original', 2048);

    expect(context.resize.mock.calls).toEqual(expected);
  }
);

test('an image that cannot be decoded is unreadable', async () => {
  mockOriginal(1, 1).renderAsync.mockRejectedValue(new Error('decode failed'));

  await expect(images.resizeImage('original', 2048)).rejects.toMatchObject({
    reason: 'unreadable',
  });
});

test('a nearly full disk is a write failure', async () => {
  Paths.availableDiskSpace = 1000;

  await expect(images.resizeImage('original', 2048)).rejects.toMatchObject({
    reason: 'writeFailed',
  });
});

test('a denied camera is not launched', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(images.pickImages('camera', 1)).rejects.toMatchObject({ reason: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [{ DateTimeOriginal: '2026:12:24 18:30:00' }, new Date(2026, 11, 24, 18, 30).toISOString()],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [null, null],
])('EXIF %j gives the capture time %s', async (exif, takenAt) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'original', exif }] });

  expect(await images.pickImages('library', 1)).toEqual([{ uri: 'original', takenAt }]);
});
