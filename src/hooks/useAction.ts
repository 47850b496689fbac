import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash-es/isEqual';
import { useRef } from 'react';
import type { CallName, Input } from '../../domain/contract';
import type { Area } from '../../domain/core/changes';
import { refreshAreas } from '../services/queries';
import type { Runtime } from '../services/runtime';
import { useRuntime } from './useRuntime';

/**
 * A mutation over a service function. The areas that it `changes` are read again at once, so the
 * screen is right even if the change listener is slow. Asking again for what is already under way
 * shares its result, and does not do it twice.
 */
export function useAction<Result, Argument = void>(
  service: (runtime: Runtime, argument: Argument) => Promise<Result>,
  changes: Area[] = [],
) {
  const runtime = useRuntime();
  const running = useRef<{ argument: Argument; result: Promise<Result> }>(null);
  return useMutation({
    async mutationFn(argument: Argument) {
      const earlier = running.current;
      if (earlier && isEqual(earlier.argument, argument)) return earlier.result;
      const run = { argument, result: service(runtime, argument) };
      running.current = run;
      try {
        return await run.result;
      } finally {
        if (running.current === run) running.current = null;
      }
    },
    onSuccess() {
      refreshAreas(runtime.queries, changes);
    },
  });
}

/** `useAction` for when one call is the whole job. */
export const useCall = <Name extends CallName>(name: Name, changes?: Area[]) =>
  useAction(({ call }, input: Input<Name>) => call(name, input), changes);
