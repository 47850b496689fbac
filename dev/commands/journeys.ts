import { findChromium } from '../emulators/prerequisites';
import { startScratchEmulators } from '../emulators/scratchEmulators';
import { serveBuiltPreview } from '../preview/serveBuilt';
import { type Cleanups, commandArgs, run } from './command';

/** Starts the emulators and the preview, and runs Playwright Test against them. */
export async function runJourneys(cleanups: Cleanups, env: Record<string, string> = {}) {
  findChromium();
  const ports = await startScratchEmulators(cleanups, 'dev/functions/index.ts');
  // A development build, so that React's warnings fail a journey.
  const PREVIEW_URL = await serveBuiltPreview(cleanups, ports, 'development');
  await run('playwright', ['test', ...commandArgs], { ...env, PREVIEW_URL });
}
