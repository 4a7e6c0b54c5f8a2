/** The store behind the fake iCloud. All devices of one test or one browser share it. */
export interface CloudDrive {
  listKeys(): Promise<string[]>;
  getValue<Value>(key: string): Promise<Value | undefined>;
  setValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
}

export function createMemoryCloudDrive(): CloudDrive {
  const values = new Map<string, unknown>();
  return {
    listKeys: async () => [...values.keys()],
    getValue: async <Value>(key: string) => values.get(key) as Value | undefined,
    setValue: async (key, value) => void values.set(key, value),
    removeValue: async (key) => void values.delete(key),
  };
}
