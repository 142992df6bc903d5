import { Platform } from 'react-native';

export { keychainEntries, native, storedValues } from './nativeModules';

export const isIos = Platform.OS === 'ios';
export const describeOnIos = isIos ? describe : () => undefined;
export const describeOnAndroid = isIos ? () => undefined : describe;

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Resolves after every pending promise callback has run. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
