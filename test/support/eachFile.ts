// Vitest runs this before each test file. Files share a worker's libraries, and nothing else.
import './serverLog';

afterAll(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
  vi.resetModules();
});
