import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import { LOOPBACK, type Ports } from '../emulators/address';

export type Mode = 'development' | 'production';

/** Libraries' own browser files come first. This project has none. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Several React Native libraries ship JSX in plain .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

export function previewConfig(emulators: Ports, port: number, mode: Mode): InlineConfig {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const listen = { host: LOOPBACK, port, strictPort: true };
  return {
    configFile: false,
    mode,
    root: resolve('dev/preview'),
    cacheDir: resolve('.local/vite'),
    logLevel: 'warn',
    define: {
      ...define,
      'process.env.NODE_ENV': JSON.stringify(mode),
      EMULATOR_PORTS: JSON.stringify(emulators),
    },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    build: {
      minify: mode === 'production',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    server: listen,
    preview: listen,
  };
}
