import { defineConfig } from 'vitest/config';

const project = (name: string, ...folders: string[]) => ({
  extends: true as const,
  test: { name, include: folders.map(folder => `test/${folder}/**/*.test.ts`) },
});

// Everything that runs on plain Node. Screens need React Native's own preset, which is for Jest.
export default defineConfig({
  cacheDir: '.local/vitest',
  test: {
    projects: [project('domain', 'domain'), project('server', 'server', 'rules')],
    globals: true,
    // Loading Firebase takes longer than most files' tests, so a worker keeps its libraries.
    isolate: false,
    setupFiles: ['test/support/eachFile.ts'],
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    slowTestThreshold: 5000,
  },
});
