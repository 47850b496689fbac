/** Filled in by viteConfig.ts. */
declare const EMULATOR_PORTS: import('../emulators/address').Ports;
