import { findChromium } from '../emulators/prerequisites';
import { startTestEmulators } from '../emulators/scratchEmulators';
import { serveBuiltPreview } from '../preview/serveBuilt';
import type { Mode } from '../preview/viteConfig';
import { type Cleanups, commandArgs, run } from './command';

/** Starts the emulators and the preview, and runs Playwright Test against them. */
export async function runJourneys(
  cleanups: Cleanups,
  mode: Mode,
  env: Record<string, string> = {},
) {
  findChromium();
  const ports = await startTestEmulators(cleanups, 'dev/functions/index.ts');
  const PREVIEW_URL = await serveBuiltPreview(cleanups, ports, mode);
  await run('playwright', ['test', ...commandArgs], { ...env, PREVIEW_URL });
}
