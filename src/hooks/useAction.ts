import { useMutation } from '@tanstack/react-query';
import type { CallName, Input } from '../../domain/contract';
import type { Area } from '../../domain/core/changes';
import { refreshAreas } from '../services/queries';
import type { Runtime } from '../services/runtime';
import { useRuntime } from './useRuntime';

/**
 * A mutation over a service function. The areas that it `changes` are read again at once, so the
 * screen is right even if the change listener is slow.
 */
export function useAction<Result, Argument = void>(
  service: (runtime: Runtime, argument: Argument) => Promise<Result>,
  changes: Area[] = [],
) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (argument: Argument) => service(runtime, argument),
    onSuccess() {
      refreshAreas(runtime.queries, changes);
    },
  });
}

/** `useAction` for when one call is the whole job. */
export const useCall = <Name extends CallName>(name: Name, changes?: Area[]) =>
  useAction(({ call }, input: Input<Name>) => call(name, input), changes);
