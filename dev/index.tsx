/* eslint-disable @typescript-eslint/no-require-imports -- Neither module can load on the other's platform. */

// Both use the local emulators. A browser gets stand-ins, and a phone its real adapters.
if (process.env.EXPO_OS === 'web') require('./browser/start');
else require('./phone/start');
