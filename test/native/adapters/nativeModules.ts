// Mocks of the Swift and Kotlin modules, so that tests run each library's own JavaScript.
// Make this file a test's first import: libraries look up their native modules when they load.

import { EventEmitter } from 'node:events';

import { NativeModules } from 'react-native';

// jest-expo imitates Expo Go, and its `randomUUID` returns undefined.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

const defaultImplementations = new Map();
const emitters = [];

/** Creates a mock function that returns to `implementation` before each test. */
function createMock(implementation = async () => undefined) {
  const mock = jest.fn(implementation);
  defaultImplementations.set(mock, implementation);
  return mock;
}

function registerExpoModule(name, members) {
  const emitter = new EventEmitter();
  emitters.push(emitter);
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    removeAllListeners: (eventName) => emitter.removeAllListeners(eventName),
    listenerCount: (eventName) => emitter.listenerCount(eventName),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    ...members,
  };
  return globalThis.expo.modules[name];
}

function registerTurboModule(name, members) {
  Object.defineProperty(NativeModules, name, { value: members, configurable: true });
  return members;
}

export const storedValues = new Map();
export const keychainEntries = new Map();

export const native = {
  asyncStorage: registerTurboModule('RNCAsyncStorage', {
    multiGet: createMock((keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, storedValues.get(key) ?? null]),
      ),
    ),
    multiSet: createMock((entries, callback) => {
      entries.forEach(([key, value]) => storedValues.set(key, value));
      callback(null);
    }),
    multiRemove: createMock((keys, callback) => {
      keys.forEach((key) => storedValues.delete(key));
      callback(null);
    }),
    getAllKeys: createMock((callback) => callback(null, [...storedValues.keys()])),
  }),
  netInfo: registerTurboModule('RNCNetInfo', {
    configure: createMock(),
    addListener: createMock(),
    removeListeners: createMock(),
    getCurrentState: createMock(async () => ({ type: 'wifi', isConnected: true })),
  }),
  permissions: registerTurboModule('RNPermissions', {
    canScheduleExactAlarms: createMock(async () => true),
    openSettings: createMock(),
  }),
  dateDialog: registerTurboModule('RNCDatePicker', { open: createMock(), dismiss: createMock() }),
  timeDialog: registerTurboModule('RNCTimePicker', { open: createMock(), dismiss: createMock() }),

  secureStore: registerExpoModule('ExpoSecureStore', {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: createMock(async (key) => keychainEntries.get(key) ?? null),
    setValueWithKeyAsync: createMock(async (value, key) => keychainEntries.set(key, value)),
    deleteValueWithKeyAsync: createMock(async (key) => keychainEntries.delete(key)),
  }),
  localAuthentication: registerExpoModule('ExpoLocalAuthentication', {
    getEnrolledLevelAsync: createMock(async () => 0),
    authenticateAsync: createMock(),
  }),
  contacts: registerExpoModule('ExpoContacts', {
    requestPermissionsAsync: createMock(async () => ({ granted: true })),
    presentContactPickerAsync: createMock(),
  }),
  sms: registerExpoModule('ExpoSMS', {
    isAvailableAsync: createMock(async () => true),
    sendSMSAsync: createMock(async () => ({ result: 'unknown' })),
  }),
  speech: registerExpoModule('ExpoSpeech', { speak: createMock(), stop: createMock() }),
  haptics: registerExpoModule('ExpoHaptics', { notificationAsync: createMock() }),
  keepAwake: registerExpoModule('ExpoKeepAwake', {
    activate: createMock(),
    deactivate: createMock(),
  }),
  splashScreen: registerExpoModule('ExpoSplashScreen', {
    preventAutoHideAsync: createMock(),
    hide: createMock(),
  }),
  print: registerExpoModule('ExpoPrint', { print: createMock(), printToFileAsync: createMock() }),
  sharing: registerExpoModule('ExpoSharing', {
    isAvailableAsync: createMock(async () => true),
    shareAsync: createMock(),
  }),
  quickActions: registerExpoModule('ExpoQuickActions', { setItems: createMock() }),

  notificationPermissions: registerExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: createMock(async () => ({ status: 'granted', granted: true })),
    requestPermissionsAsync: createMock(),
  }),
  notificationChannels: registerExpoModule('ExpoNotificationChannelManager', {
    getNotificationChannelAsync: createMock(async () => null),
    setNotificationChannelAsync: createMock(),
  }),
  notificationCategories: registerExpoModule('ExpoNotificationCategoriesModule', {
    setNotificationCategoryAsync: createMock(),
  }),
  notificationScheduler: registerExpoModule('ExpoNotificationScheduler', {
    getAllScheduledNotificationsAsync: createMock(async () => []),
    scheduleNotificationAsync: createMock(),
    cancelScheduledNotificationAsync: createMock(),
    cancelAllScheduledNotificationsAsync: createMock(),
  }),
  notificationPresenter: registerExpoModule('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: createMock(async () => []),
    dismissNotificationAsync: createMock(),
    dismissAllNotificationsAsync: createMock(),
  }),
  notificationHandler: registerExpoModule('ExpoNotificationsHandlerModule', {
    handleNotificationAsync: createMock(),
  }),
  notificationEmitter: registerExpoModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: createMock(() => null),
    clearLastNotificationResponse: createMock(() => undefined),
  }),
};

// Libraries require these at import, although the app does not use them.
registerExpoModule('ExpoNotificationChannelGroupManager', {});
registerTurboModule('RNCMaterialDatePicker', {});
registerTurboModule('RNCMaterialTimePicker', {});

beforeEach(() => {
  jest.clearAllMocks();
  defaultImplementations.forEach((implementation, mock) =>
    mock.mockReset().mockImplementation(implementation),
  );
  emitters.forEach((emitter) => emitter.removeAllListeners());
  storedValues.clear();
  keychainEntries.clear();
});
