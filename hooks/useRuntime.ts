import { createContext, useContext } from 'react';

import type { Runtime } from '@/lib/store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** Makes a hook that returns one instance of a store or an engine per running app. */
export function createInstanceHook<Instance>(
  createInstance: (runtime: Runtime) => Instance
): () => Instance {
  const instances = new WeakMap<Runtime, Instance>();
  return function useInstance() {
    const runtime = useRuntime();
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  };
}
