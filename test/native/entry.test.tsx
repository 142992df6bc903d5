import './adapters/nativeModules';

import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { deviceStorage } from '../../src/adapters/device/storage';
import { MEDICAL_NOTICE } from '../../src/domain/labels';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl } from '../support/renderApp';
import { seedSession } from '../support/seedSession';
import { native } from './adapters/adapterSupport';

/** Runs index.ts and returns the component that it registers. */
function loadEntryComponent() {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-daytide',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://127.0.0.1',
  });
  Linking.getInitialURL.mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

async function seedDeviceStorage() {
  const device = createTestPlatform();
  await seedSession({ ...device, platform: { ...device.platform, storage: deviceStorage } });
}

let App;

beforeAll(() => {
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  App = loadEntryComponent();
});

test('a fresh install shows Welcome in place of the splash screen', async () => {
  render(<App />);

  expect(await screen.findByText(MEDICAL_NOTICE)).toBeOnTheScreen();
  expect(native.splashScreen.hide).toHaveBeenCalled();
});

test('a fresh install sends no network request', async () => {
  render(<App />);
  await screen.findByText(MEDICAL_NOTICE);

  expect(fetch).not.toHaveBeenCalled();
});

test('Firebase Auth looks for its tokens in SecureStore', async () => {
  await seedDeviceStorage();

  render(<App />);

  await waitFor(() =>
    expect(native.secureStore.getValueWithKeyAsync).toHaveBeenCalledWith(
      expect.stringContaining('authUser'),
      expect.anything(),
    ),
  );
});

test('an off period logged offline survives a relaunch', async () => {
  await seedDeviceStorage();

  render(<App />);
  await pressControl(/Off started/);
  await screen.findByRole('button', { name: /Off ended/ });
  await screen.unmountAsync();
  render(<App />);

  expect(await screen.findByRole('button', { name: /Off ended/ })).toBeOnTheScreen();
});
