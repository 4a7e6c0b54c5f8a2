/**
 * React Native's `FormData` takes `{uri, name, type}` where the standard one takes a `Blob`, and
 * its `XMLHttpRequest`, which axios uses, reads the file natively.
 */
export async function createNativeFilePart(fileUri: string): Promise<Blob> {
  return { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
