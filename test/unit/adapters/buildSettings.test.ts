import { readBuildSettings } from '../../../src/adapters/device/buildSettings';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: ' api_Key-1 ',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'daytide-1',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.example.com/',
  });
});

test('removes surrounding spaces and the trailing slash', () => {
  expect(readBuildSettings()).toEqual({
    apiKey: 'api_Key-1',
    projectId: 'daytide-1',
    functionsUrl: 'https://functions.example.com',
  });
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ' '],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'My Project'],
  ['EXPO_PUBLIC_FUNCTIONS_URL', 'http://functions.example.com'],
])('names %s when it is "%s"', (name, value) => {
  process.env[name] = value;

  expect(readBuildSettings).toThrow(`settings: ${name}.`);
});
