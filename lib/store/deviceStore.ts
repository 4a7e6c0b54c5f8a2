import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { createTaskQueue } from '@/lib/utils/scheduling';

import { StorageWriteError } from './errors';

/** State that belongs to this device and is never synced, stored under one key. */
export interface DeviceStore<State> {
  state: StoreApi<State>;
  /** Keeps the defaults when the stored value is missing or unreadable. */
  load(): Promise<void>;
  /** Memory changes after the write succeeds. */
  update(change: Partial<State> | ((current: State) => Partial<State>)): Promise<void>;
}

export function createDeviceStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  defaults: State
): DeviceStore<State> {
  const key = `device/${name}`;
  const state = createStore<State>(() => defaults);
  const enqueue = createTaskQueue();

  return {
    state,
    load: () =>
      enqueue(async () => {
        try {
          state.setState(JSON.parse((await storage.getItem(key)) ?? '{}'));
        } catch {
          state.setState(defaults);
        }
      }),
    update: (change) =>
      enqueue(async () => {
        const current = state.getState();
        const next = { ...current, ...(typeof change === 'function' ? change(current) : change) };
        try {
          await storage.setMany({ [key]: JSON.stringify(next) });
        } catch (cause) {
          throw new StorageWriteError(`setMany failed for ${key}`, { cause });
        }
        state.setState(next);
      }),
  };
}
