import type { ServerResponse } from 'node:http';
import mapValues from 'lodash-es/mapValues';

/**
 * The emulator tells its one worker which function to run on one channel, then sends the request
 * on another. On a connection that is already open, the request can be read first and go to the
 * function before. A new connection takes a turn to accept, so the name always wins.
 */
export const forOneWorker = (functions: Record<string, (...args: never[]) => unknown>) =>
  mapValues(
    functions,
    handler =>
      new Proxy(handler, {
        apply(target, self, args: [unknown, ServerResponse]): unknown {
          args[1].setHeader('connection', 'close');
          return Reflect.apply(target, self, args);
        },
      }),
  );
