import { ApiError, isRejection, isUnauthorized } from '@/lib/api/apiError';
import type { RemotePhoto } from '@/lib/api/types';
import { NOT_UPLOADED, type Upload } from '@/lib/domain/listings/accountState';
import {
  listListingPhotos,
  selectGroupIdsForSale,
  type ListingContext,
} from '@/lib/domain/listings/desiredListing';
import { getSyncState } from '@/lib/domain/listings/status';
import type { Photo } from '@/lib/domain/schemas';
import { PHOTO_RETENTION_MS } from '@/lib/sync/photoFilesCleanup';

import { saveUploads, type AccountScope } from './accountScope';

export function toUpload({ remoteKey, state }: RemotePhoto): Upload {
  const failure = state === 'failed' ? { code: 'processing_failed', isTransient: false } : null;
  return { remoteKey, failure };
}

/** The server's photos by photo id. */
export async function fetchRemotePhotos(scope: AccountScope): Promise<Map<string, RemotePhoto>> {
  scope.throwIfCancelled();
  return new Map((await scope.backend.getPhotos()).map((photo) => [photo.photoId, photo]));
}

function needsUpload(upload: Upload | undefined): boolean {
  return upload?.failure ? upload.failure.isTransient : !upload?.remoteKey;
}

/** The photos to upload, of groups whose listing the server has not rejected. */
export function listWaitingPhotos(context: ListingContext): Photo[] {
  const { records, accountState } = context;
  return selectGroupIdsForSale(records)
    .flatMap((groupId) => listListingPhotos(records, groupId))
    .filter(({ id }) => needsUpload(accountState.uploads[id]))
    .filter(({ ownerId }) => getSyncState(context, ownerId) !== 'error');
}

/** The deleted photos that may have a server copy, and whose Undo has expired. */
export function listExpiredPhotoIds({ records, accountState }: ListingContext): string[] {
  return Object.keys(accountState.uploads).filter((photoId) => {
    const photo = records.photo.get(photoId);
    return photo?.deleted && Date.now() - Date.parse(photo.updatedAt) >= PHOTO_RETENTION_MS;
  });
}

/** Records a failure, and rethrows it unless the server rejected the photo itself. */
export async function uploadPhoto(scope: AccountScope, photo: Photo): Promise<void> {
  // Stored first, so that deleting the photo removes a copy whose response never arrived.
  await saveUploads(scope, [[photo.id, NOT_UPLOADED]]);
  scope.throwIfCancelled();
  let upload: Upload;
  try {
    const fileUri = scope.documents.getUri(photo.localPath);
    upload = toUpload(await scope.backend.uploadPhoto(photo.id, fileUri));
    scope.hasProgress = true;
  } catch (error) {
    if (isUnauthorized(error)) throw error;
    const code = error instanceof ApiError ? error.code : 'unknown';
    upload = { remoteKey: null, failure: { code, isTransient: !isRejection(error) } };
    if (!isRejection(error)) {
      await saveUploads(scope, [[photo.id, upload]]);
      throw error;
    }
  }
  await saveUploads(scope, [[photo.id, upload]]);
}

export async function deleteExpiredPhotos(scope: AccountScope): Promise<void> {
  const photoIds = listExpiredPhotoIds(scope.getContext());
  if (photoIds.length === 0) return;
  const remotePhotos = await fetchRemotePhotos(scope);
  for (const photoId of photoIds) {
    const remoteKey = remotePhotos.get(photoId)?.remoteKey;
    scope.throwIfCancelled();
    if (remoteKey) await scope.backend.deletePhoto(remoteKey);
    await saveUploads(scope, [[photoId, null]]);
  }
}

/** Marks the uploads that the server failed to process. It changes no key, so causes no write. */
export async function refreshUploadFailures(scope: AccountScope): Promise<void> {
  const { uploads } = scope.store.state.getState();
  if (Object.keys(uploads).length === 0) return;
  const failedPhotos = [...(await fetchRemotePhotos(scope)).values()].filter(
    ({ photoId, remoteKey, state }) =>
      state === 'failed' && uploads[photoId]?.remoteKey === remoteKey
  );
  await saveUploads(
    scope,
    failedPhotos.map((photo) => [photo.photoId, toUpload(photo)])
  );
}

/** Makes the failed uploads among `photoIds` eligible for the next pass. */
export async function resetFailedUploads(scope: AccountScope, photoIds: string[]): Promise<void> {
  const { uploads } = scope.store.state.getState();
  await saveUploads(
    scope,
    photoIds.filter((id) => uploads[id]?.failure).map((id) => [id, NOT_UPLOADED])
  );
}
