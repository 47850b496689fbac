// Journeys run the server's code in their own process, and that code loads parts of itself with
// `await import()`. In a CommonJS package, Playwright can compile TypeScript only for `require`, so
// this Node module hook hands such imports to it. `await` calls a module's exported `then`, which is
// how the importer receives the required module, the same copy that the journeys hold.
const THROUGH_REQUIRE = `
  import { createRequire } from 'node:module';
  export const then = resolve => resolve(createRequire(import.meta.url)(import.meta.filename));`;

export const load = (url, context, nextLoad) =>
  url.endsWith('.ts')
    ? { format: 'module', source: THROUGH_REQUIRE, shortCircuit: true }
    : nextLoad(url, context);
