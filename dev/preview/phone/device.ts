import { withoutExtension } from '../../../domain/people/phoneNumbers';
import type { Device } from '../../../src/types/device';
import { showBanner } from './banner';
import { browserBiometrics } from './biometrics';
import { browserCamera } from './camera';
import { browserDocuments } from './documents';
import { browserFiles } from './files';
import { keyboard } from './keyboard';
import { browserLocate } from './location';
import { browserNotifications } from './notifications';

export const browserDevice: Device = {
  name: 'Browser preview',
  safeArea: null,
  newUuid: () => crypto.randomUUID(),
  locate: browserLocate,
  hasDecimalComma: () => false,
  copyText: text => navigator.clipboard.writeText(text),
  shareText: async text => showBanner('Share', text),
  biometrics: browserBiometrics,
  camera: browserCamera,
  documents: browserDocuments,
  files: browserFiles,
  notifications: browserNotifications,
  keyboard,
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  links: {
    call: async number => showBanner('Call', withoutExtension(number)),
    directions: async destination => showBanner('Directions', destination),
    website: async url => showBanner('Website', url),
    settings: async () => showBanner('Phone settings', 'Coppice'),
  },
  watchNetwork(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    for (const event of ['online', 'offline'])
      addEventListener(event, report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
