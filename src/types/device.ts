// What the app needs of the phone. An entry point hands in one of each.
import type { ComponentType, PropsWithChildren, RefAttributes } from 'react';
import type { ScrollView, ScrollViewProps, StyleProp, ViewStyle } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';
import type { Point } from '../../domain/branches/places/distance';
import type { Link } from '../../domain/notices/link';
import type { Instant } from '../../domain/time/clock';
import type { Camera } from './camera';
import type { Files } from './files';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Biometrics {
  /** What this phone calls them ("Face ID"), or null when none are set up. */
  label(): Promise<string | null>;
  /** Makes this phone's RSA key and gives its public half as base64 SPKI, or null if cancelled. */
  enrol(prompt: string): Promise<string | null>;
  /** Signs with SHA-256 and PKCS#1 v1.5. `changed` means that the key can never be used again. */
  sign(
    challenge: string,
    prompt: string,
  ): Promise<{ signature: string } | { failure: 'cancelled' | 'changed' }>;
  forget(): Promise<void>;
}

export interface LocalNotification {
  /** Showing an id again replaces the first one. */
  id: string;
  title: string;
  body: string;
  link: Link | null;
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces every reminder scheduled before. `at` is on the phone's clock. */
  scheduleOnly(reminders: (LocalNotification & { at: Instant })[]): Promise<void>;
  /** Removes one that is on show, if it is. */
  dismiss(id: string): Promise<void>;
  /** Removes those on show and those scheduled. */
  clear(): Promise<void>;
  /** Also reports the notification that launched the app. */
  onOpen(listener: (link: Link) => void): Unsubscribe;
}

export interface Documents {
  /** Keeps a PDF or an export in the app's private cache and gives its uri. */
  save(fileName: string, base64: string): Promise<string>;
  /** Resolves when the share sheet closes, shared or not. */
  share(uri: string, fileName: string): Promise<void>;
  /** Deletes every saved file. */
  clear(): Promise<void>;
  Viewer: ComponentType<{ uri: string; label: string; onError(): void }>;
}

export interface Keyboard {
  Provider: ComponentType<PropsWithChildren>;
  /** Shrinks to the space above the keyboard, so that a pinned footer stays in reach. */
  AvoidingView: ComponentType<PropsWithChildren<{ style?: StyleProp<ViewStyle> }>>;
  /** Keeps the focused field in view. It sits inside an `AvoidingView`. */
  ScrollView: ComponentType<ScrollViewProps & RefAttributes<ScrollView>>;
}

export interface Links {
  /** Takes a number as it is shown, and leaves off any extension. */
  call(phoneNumber: string): Promise<void>;
  /** Hands an address, or "latitude,longitude", to the phone's maps app. */
  directions(destination: string): Promise<void>;
  website(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  settings(): Promise<void>;
}

/** `noFix` also covers location being switched off. */
export type LocationFailure = 'refused' | 'noFix';

export interface Device {
  /** How this phone is named in the customer's list of devices. */
  name: string;
  /** The window and its insets at launch, so that the first frame needn't wait for them. */
  safeArea: Metrics | null;
  storage: KeyValueStore;
  /** Reports the present state, then each change. */
  watchNetwork(listener: (online: boolean) => void): Unsubscribe;
  /** A version 4 UUID from a secure source. */
  newUuid(): string;
  /** Where the phone is now. It asks for permission if need be, and waits `timeoutMs` for a fix. */
  locate(timeoutMs: number): Promise<{ point: Point } | { failure: LocationFailure }>;
  /** Whether the phone's region writes "3,80" for 3.80. */
  hasDecimalComma(): boolean;
  copyText(text: string): Promise<void>;
  /** Resolves when the share sheet closes, shared or not. */
  shareText(text: string, title: string): Promise<void>;
  biometrics: Biometrics;
  camera: Camera;
  documents: Documents;
  files: Files;
  keyboard: Keyboard;
  links: Links;
  notifications: Notifications;
}
