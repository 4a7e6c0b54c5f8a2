import { Buffer } from 'buffer';

import { createFakeCloudFiles, type FakeCloudFiles } from '@/dev/fakes/cloudFiles';
import type { FileStore } from '@/lib/services/files';

const DIRECTORY = 'fake-icloud';
/** The first byte of a stored file, which tells how to read the rest. */
const BINARY_TAG = 0;
const JSON_TAG = 1;

/** A fake iCloud with one device, kept in the document directory so that it survives a reload. */
export function createPhoneCloudFiles(documents: FileStore): FakeCloudFiles {
  const getPath = (key: string) => `${DIRECTORY}/${Buffer.from(key).toString('hex')}`;
  return createFakeCloudFiles(
    documents,
    {
      listKeys: async () =>
        (await documents.listNames(DIRECTORY)).map((name) => Buffer.from(name, 'hex').toString()),
      async getValue(key) {
        if (!(await documents.exists(getPath(key)))) return undefined;
        const bytes = await documents.readBytes(getPath(key));
        const body = bytes.subarray(1);
        return bytes[0] === JSON_TAG ? JSON.parse(new TextDecoder().decode(body)) : body;
      },
      setValue(key, value) {
        const isBinary = value instanceof Uint8Array;
        const body = isBinary ? value : new TextEncoder().encode(JSON.stringify(value));
        const bytes = new Uint8Array(body.length + 1);
        bytes[0] = isBinary ? BINARY_TAG : JSON_TAG;
        bytes.set(body, 1);
        return documents.writeBytes(getPath(key), bytes);
      },
      removeValue: (key) => documents.remove(getPath(key)),
    },
    'phone'
  );
}
