import { createManualClock } from '../../dev/memory/manualClock';
import { createMemoryServer } from '../../dev/memory/memoryServer';
import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import { createRecordFactory } from '../../dev/sample/recordFactory';
import type { AccountIdentity } from '../../src/types/auth';
import type { AppVisibility } from '../../src/types/device';
import type { ReminderResponse } from '../../src/types/notifications';

export const TEST_USER_ID = 'user-1';
export const TEST_IDENTITY: AccountIdentity = {
  userId: TEST_USER_ID,
  accountId: 'ABCD-EFGH-JKMN',
  displayName: 'Alex Morgan',
};

/** Builds records that belong to `TEST_USER_ID`. */
export const factory = createRecordFactory(TEST_USER_ID);

const GRANTED_STATUS = { permission: 'granted', exactAlarms: 'not-applicable' };

/** With `isBuffered`, an event emitted before the first subscription is delivered on subscribing. */
function createEventSource<Value>({ isBuffered = false } = {}) {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      if (isBuffered && listeners.size === 0) bufferedValues.push(value);
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

function createAsyncMock(value?: unknown) {
  return jest.fn().mockResolvedValue(value);
}

/** Returns a platform of mocks and in-memory services, its server, and its event controls. */
export function createTestPlatform({ now = '2026-05-04T10:00', zone = 'Europe/London' } = {}) {
  const server = createMemoryServer();
  server.createAccount(TEST_IDENTITY);
  const visibilityEvents = createEventSource<AppVisibility>();
  const networkEvents = createEventSource<boolean>();
  const shortcutEvents = createEventSource<void>({ isBuffered: true });
  const reminderEvents = createEventSource<ReminderResponse>({ isBuffered: true });
  let visibility: AppVisibility = 'active';
  let tokenUserId: string | null = null;
  let hostedIdentity = TEST_IDENTITY;
  let idCount = 0;

  const platform = {
    clock: createManualClock(now, zone),
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    storage: createMemoryStorage(),
    remote: server.connect(() => tokenUserId),
    auth: {
      signIn: jest.fn().mockImplementation(async () => {
        tokenUserId = hostedIdentity.userId;
        return { status: 'signed-in', identity: hostedIdentity };
      }),
      signOut: jest.fn().mockImplementation(async () => {
        tokenUserId = null;
      }),
      deleteAccount: jest.fn().mockImplementation(async (userId) => {
        if (userId !== tokenUserId) return 'sign-in-required';
        server.deleteAccount(userId);
        return 'deleted';
      }),
    },
    network: { subscribe: networkEvents.subscribe },
    lifecycle: { getVisibility: () => visibility, subscribe: visibilityEvents.subscribe },
    emergencyShortcut: { subscribe: shortcutEvents.subscribe },
    deviceLock: { isAvailable: createAsyncMock(true), authenticate: createAsyncMock('success') },
    addressBook: { pickContact: createAsyncMock({ status: 'cancelled' }) },
    telephony: { composeSms: createAsyncMock('opened'), startCall: createAsyncMock('opened') },
    speech: { speak: createAsyncMock(), stop: createAsyncMock() },
    feedback: { vibrate: jest.fn(), announce: jest.fn() },
    documents: {
      printHtml: createAsyncMock('opened'),
      sharePdf: createAsyncMock('opened'),
      shareFile: createAsyncMock('opened'),
      removeTemporaryFiles: createAsyncMock(),
    },
    notifications: {
      pendingLimit: 64,
      getStatus: createAsyncMock(GRANTED_STATUS),
      requestPermission: createAsyncMock(GRANTED_STATUS),
      openExactAlarmSettings: createAsyncMock(),
      listPendingIds: createAsyncMock([]),
      schedule: createAsyncMock(),
      cancel: createAsyncMock(),
      dismissRound: createAsyncMock(),
      cancelAll: createAsyncMock(),
      subscribeToResponses: jest.fn(reminderEvents.subscribe),
    },
    system: {
      getRegion: jest.fn().mockReturnValue('GB'),
      getAppVersion: jest.fn().mockReturnValue('1.0.0'),
      openAppSettings: createAsyncMock(),
      keepScreenAwake: jest.fn(() => jest.fn()),
      hideSplashScreen: jest.fn(),
      setTheme: jest.fn(),
    },
    picker: { presentation: 'inline' as const, Component: jest.fn(() => null) },
  };

  const controls = {
    setVisibility(nextVisibility: AppVisibility) {
      visibility = nextVisibility;
      visibilityEvents.emit(visibility);
    },
    setConnected(isConnected: boolean) {
      server.setReachable(isConnected);
      networkEvents.emit(isConnected);
    },
    /** `null` expires the sign-in. */
    setTokenUserId(userId: string | null) {
      tokenUserId = userId;
    },
    /** Sets the account that the next hosted sign-in returns. */
    setHostedIdentity(identity: AccountIdentity) {
      hostedIdentity = identity;
    },
    openEmergencyShortcut: shortcutEvents.emit,
    respondToReminder: reminderEvents.emit,
  };

  return { platform, server, controls };
}

export type TestDevice = ReturnType<typeof createTestPlatform>;
