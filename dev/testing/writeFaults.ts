import type { FileStore } from '@/lib/services/files';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

/** `error` fails one write. `kill` also fails every later one, cleanup included. */
export const FAULT_KINDS = ['error', 'kill'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

interface Devices {
  storage: KeyValueStorage;
  documents: FileStore;
}

/** Wraps the storage and the files so that write number `faultIndex`, counted over both, fails. */
function injectFault<Services extends Devices>(
  services: Services,
  kind: FaultKind,
  faultIndex: number
) {
  const { storage, documents } = services;
  let writeCount = 0;

  function countWrites<Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      const index = writeCount++;
      if (index === faultIndex || (kind === 'kill' && index > faultIndex)) {
        throw new Error(`injected ${kind} at write ${index}`);
      }
      return write(...args);
    };
  }

  const faultyServices: Omit<Services, keyof Devices> & Devices = {
    ...services,
    storage: { ...storage, setMany: countWrites(storage.setMany) },
    documents: {
      ...documents,
      writeBytes: countWrites(documents.writeBytes),
      move: countWrites(documents.move),
      remove: countWrites(documents.remove),
      openWriter: countWrites(async (path: string) => {
        const writer = await documents.openWriter(path);
        return { write: countWrites(writer.write), close: countWrites(writer.close) };
      }),
    },
  };
  return { faultyServices, hasFailed: () => writeCount > faultIndex };
}

/**
 * Runs `scenario` on fresh services with the first write failing, then the second, and so on, until
 * a run has no write left to fail. Resolves with the number of writes.
 */
export async function failEachWrite<Services extends Devices>(
  kind: FaultKind,
  createServices: () => Promise<Services>,
  scenario: (faulty: Omit<Services, keyof Devices> & Devices, healthy: Services) => Promise<void>
): Promise<number> {
  for (let faultIndex = 0; ; faultIndex++) {
    const services = await createServices();
    const { faultyServices, hasFailed } = injectFault(services, kind, faultIndex);
    await scenario(faultyServices, services);
    if (!hasFailed()) return faultIndex;
  }
}
