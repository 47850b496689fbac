import { createContext, useCallback, useContext } from 'react';
import { noteActivity } from '../services/idleService';
import type { Runtime } from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs an <App> above it');
  return runtime;
}

export const useDevice = () => useRuntime().device;

/** Controls call this when they are used, so keyboards and screen readers count as activity. */
export function useNoteActivity() {
  const runtime = useRuntime();
  return useCallback(() => noteActivity(runtime), [runtime]);
}
