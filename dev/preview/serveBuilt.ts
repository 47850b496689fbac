import { mkdtempSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { build, mergeConfig, type Plugin, preview } from 'vite';
import type { Cleanups } from '../commands/command';
import { LOOPBACK, type Ports } from '../emulators/address';
import { freePort } from '../emulators/prerequisites';
import { type Mode, previewConfig } from './viteConfig';

/** Vite would compress the whole bundle again for every page that opens it. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Builds the preview for these emulators, serves it on a port of its own, and gives its address. */
export async function serveBuiltPreview(cleanups: Cleanups, emulators: Ports, mode: Mode) {
  const port = await freePort();
  const outDir = resolve(mkdtempSync('.local/preview-'));
  cleanups.push(() => rmSync(outDir, { recursive: true }));
  const config = mergeConfig(previewConfig(emulators, port, mode), {
    plugins: [uncompressed],
    build: { outDir, emptyOutDir: true },
  });
  await build(config);
  const server = await preview(config);
  cleanups.push(() => server.close());
  return `http://${LOOPBACK}:${port}`;
}
