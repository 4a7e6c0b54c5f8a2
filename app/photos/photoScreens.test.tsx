import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { UNREADABLE_IMAGE } from '@/dev/fakes/images';
import { createMemoryFileStore } from '@/dev/fakes/memoryFiles';
import { FishRoomBuilder } from '@/dev/testing/FishRoomBuilder';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { addPhotos } from '@/lib/domain/photos/commands';
import { getPhotoPath, getThumbnailPath } from '@/lib/domain/photos/paths';
import { notifyPhotoFileArrived } from '@/lib/sync/photoFilesArrivals';

// The double-tap window stays open, so that no test depends on elapsed time.
jest.mock('@/hooks/doubleTap', () => ({ waitForDoubleTapWindow: () => new Promise(() => {}) }));

const IMAGE_BYTES = new Uint8Array([1, 2, 3]);

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const getImage = () => screen.getByTestId('photo-image', { includeHiddenElements: true });
const getImageUri = () => getImage().props.source[0].uri;
const failImageLoad = () => act(async () => fireEvent(getImage(), 'error', { nativeEvent: {} }));

let builder;
let tankId;
let services;

beforeEach(() => {
  builder = new FishRoomBuilder();
  tankId = builder.addTank('A1');
  services = createTestServices();
});

function addPhotoRecords(count) {
  const photos = Array.from({ length: count }, () => ({ id: builder.generateId() }));
  builder.runCommand(addPhotos, { ownerType: 'tank', ownerId: tankId, photos });
  return photos.map(({ id }) => id);
}

async function addFromLibrary(...files) {
  services.images.pickedFiles = files;
  const app = await renderApp(builder.records, services);
  await app.openScreen('AddPhoto', { ownerType: 'tank', ownerId: tankId });
  await pressButton('Choose from library');
  return app;
}

test('a photo is displayed after the document directory’s absolute path changes', async () => {
  const { getRecords } = await addFromLibrary(IMAGE_BYTES);
  await screen.findByText('Photo added');
  const documents = createMemoryFileStore(services.documents.files);
  await cleanupAsync();

  await renderApp(getRecords(), { ...createTestServices(), documents });

  const [{ id }] = getRecords().photo.listAll();
  expect(getImageUri()).toBe(documents.getUri(getThumbnailPath(id)));
  expect(getImageUri()).not.toBe(services.documents.getUri(getThumbnailPath(id)));
});

test('an unreadable image among several is reported', async () => {
  await addFromLibrary(IMAGE_BYTES, UNREADABLE_IMAGE, IMAGE_BYTES);

  expect(await screen.findByText('2 photos added. 1 picture couldn’t be read.')).toBeOnTheScreen();
});

test('a photo taken while the OS destroyed the app can be added after the relaunch', async () => {
  const groupId = builder.addGroup(tankId, { male: 2 });
  services.images.pendingFiles = [IMAGE_BYTES];
  const { getRecords } = await renderApp(builder.records, services);

  await pressButton('Add to Guppy');

  await screen.findByText('Photo added');
  expect(getRecords().photo.listAll()).toMatchObject([{ ownerType: 'stock', ownerId: groupId }]);
});

describe('in the Log Entry Form', () => {
  async function attachPhotoToNote() {
    const app = await renderApp(builder.records, services);
    await app.openScreen('LogEntryForm', { tankId, type: 'note' });
    await userEvent.paste(screen.getByPlaceholderText('What did you notice?'), 'Cloudy water');
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    return app;
  }

  it('an attached photo is saved with the entry', async () => {
    const { getRecords } = await attachPhotoToNote();

    await pressButton('Save entry');

    await screen.findByText('Note logged in A1');
    const [photo] = getRecords().photo.listAll();
    expect(photo).toMatchObject({
      ownerType: 'log',
      ownerId: getRecords().logEntry.listAll()[0].id,
    });
    expect(services.documents.files.get(photo.localPath)).toEqual(IMAGE_BYTES);
  });

  it('a photo that cannot be written saves no entry', async () => {
    const { getRecords } = await attachPhotoToNote();
    services.documents.isFull = true;

    await pressButton('Save entry');

    await screen.findByText(/Free up some space/);
    expect(getRecords().logEntry.size).toBe(0);
  });
});

test('a full disk shows an error and adds no record', async () => {
  services.documents.isFull = true;

  const { getRecords } = await addFromLibrary(IMAGE_BYTES);

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(getRecords().photo.size).toBe(0);
});

test('denied photo access links to the system settings', async () => {
  services.images.deniedSources = ['library'];
  await addFromLibrary(IMAGE_BYTES);

  await pressButton('Open settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a missing thumbnail is regenerated from the photo', async () => {
  const [photoId] = addPhotoRecords(1);
  await services.documents.writeBytes(getPhotoPath(photoId), IMAGE_BYTES);
  await renderApp(builder.records, services);

  await failImageLoad();

  await waitFor(() => expect(services.documents.files.has(getThumbnailPath(photoId))).toBe(true));
});

test('the placeholder of a missing file is replaced when the file arrives', async () => {
  const [photoId] = addPhotoRecords(1);
  await renderApp(builder.records, services);
  await failImageLoad();
  await failImageLoad();
  expect(screen.queryByTestId('photo-image', { includeHiddenElements: true })).toBeNull();

  act(() => notifyPhotoFileArrived(photoId));

  expect(getImageUri()).toBe(services.documents.getUri(getThumbnailPath(photoId)));
});

test('Undo in the viewer returns to the deleted photo', async () => {
  const [, photoId] = addPhotoRecords(3);
  const { openScreen } = await renderApp(builder.records, services);
  await openScreen('PhotoViewer', { photoId });
  await pressButton('Delete photo');
  await screen.findByText(/2 of 2$/);

  await pressButton('Undo');

  expect(await screen.findByText(/2 of 3$/)).toBeOnTheScreen();
});

test('a double tap on Delete does not delete the next photo', async () => {
  const [photoId] = addPhotoRecords(2);
  const { openScreen, runtime } = await renderApp(builder.records, services);
  await openScreen('PhotoViewer', { photoId });

  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    fireEvent.press(screen.getByRole('button', { name: 'Delete photo' }));
    await act(() => runtime.recordStore.readAllRecords());
  }

  expect(runtime.recordStore.state.getState().records.photo.listUndeleted()).toHaveLength(1);
});

test('deleting the only photo closes the viewer', async () => {
  const [photoId] = addPhotoRecords(1);
  const { openScreen } = await renderApp(builder.records, services);
  await openScreen('PhotoViewer', { photoId });

  await pressButton('Delete photo');

  expect(await screen.findByRole('button', { name: /^A1,/ })).toBeOnTheScreen();
});
