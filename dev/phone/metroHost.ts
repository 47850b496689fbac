import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/**
 * The computer that served this bundle, as this phone reaches it: 10.0.2.2 from an Android
 * emulator, localhost from an iOS simulator or over `adb reverse`, its Wi-Fi address from an iPhone.
 */
export function metroHost(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (!host) throw new Error('A debug build loads from Metro. Run `npm start`, then reload.');
  return host;
}
