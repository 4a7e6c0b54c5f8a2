const arrivalCounts = new Map<string, number>();
const listeners = new Set<() => void>();

/** Sync and restore call this after writing a photo's file, so that its placeholder is replaced. */
export function notifyPhotoFileArrived(photoId: string): void {
  arrivalCounts.set(photoId, getArrivalCount(photoId) + 1);
  listeners.forEach((listener) => listener());
}

/** How often the photo's file has arrived since launch. */
export function getArrivalCount(photoId: string): number {
  return arrivalCounts.get(photoId) ?? 0;
}

export function subscribeToArrivals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
