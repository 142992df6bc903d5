// Device services. Expected outcomes (refused, cancelled, unavailable) are return values; a method
// rejects only on an unexpected platform error.

import type { ComponentType } from 'react';

import type { ThemePreference } from '../domain/records/profile';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** A hint that may trigger a sync. It can be wrong, so it must never prevent one. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

/** `inactive` covers the app switcher and system prompts. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getVisibility: () => AppVisibility;
  subscribe: (listener: (visibility: AppVisibility) => void) => Unsubscribe;
}

export interface DeviceLock {
  /** True when the device has biometrics or a passcode. */
  isAvailable: () => Promise<boolean>;
  authenticate: (prompt: string) => Promise<'success' | 'cancelled' | 'failed' | 'unavailable'>;
}

export interface AddressBookEntry {
  name: string;
  /** Numbers as stored in the address book; may be empty. */
  phoneNumbers: { label: string | null; number: string }[];
}

export interface AddressBook {
  pickContact: () => Promise<
    | { status: 'picked'; entry: AddressBookEntry }
    | { status: 'cancelled' | 'denied' | 'unavailable' }
  >;
}

/** `phone` is an E.164 number or the digits of an emergency number. */
export interface Telephony {
  /** Resolves when the composer closes. `opened` does not mean sent: Android never reports that. */
  composeSms: (phone: string, text: string) => Promise<'opened' | 'unavailable'>;
  startCall: (phone: string) => Promise<'opened' | 'unavailable'>;
}

export interface Speech {
  /**
   * Interrupts any current utterance, and resolves when `text` has finished or was stopped.
   * Rejects if the device has no speech engine.
   */
  speak: (text: string) => Promise<void>;
  stop: () => Promise<void>;
}

/** Best-effort feedback: these methods never throw. */
export interface Feedback {
  vibrate: (outcome: 'success' | 'error') => void;
  /** Sends `message` to the screen reader. */
  announce: (message: string) => void;
}

export interface SharedFile {
  fileName: string;
  format: 'csv' | 'json';
  /** Written in sequence, so that a large export is never held in memory at once. */
  chunks: AsyncIterable<string>;
}

/** Methods that create a temporary file also remove it. */
export interface Documents {
  printHtml: (html: string) => Promise<'opened' | 'cancelled'>;
  sharePdf: (html: string, fileName: string) => Promise<'opened' | 'unavailable'>;
  shareFile: (file: SharedFile) => Promise<'opened' | 'unavailable'>;
  /** Removes files that an earlier share left behind. */
  removeTemporaryFiles: () => Promise<void>;
}

export interface EmergencyShortcut {
  /**
   * Calls `listener` when the home-screen shortcut or the link `daytide://emergency` is opened.
   * A request made while nothing is subscribed is delivered once, to the next subscriber.
   */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface SystemServices {
  getAppVersion: () => string;
  /** The device's ISO 3166 region. */
  getRegion: () => string | null;
  openAppSettings: () => Promise<void>;
  /** Keeps the screen on until the returned function is called. Never throws. */
  keepScreenAwake: () => Unsubscribe;
  /** Applies `theme` to what the platform draws, such as its pickers and scroll bars. */
  setTheme: (theme: ThemePreference) => void;
  hideSplashScreen: () => void;
}

export interface SystemPickerProps {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" in date mode, "HH:mm" in time mode. */
  value: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called when a `dialog` picker closes, after `onChange` if a value was chosen. */
  onClose: () => void;
}

export interface SystemPicker {
  /** An `inline` picker is a view that the app shows in a sheet; a `dialog` opens when mounted. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<SystemPickerProps>;
}
