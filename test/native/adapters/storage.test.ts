import './nativeModules';

import { deviceSecretStore } from '../../../src/adapters/device/secretStore';
import { deviceStorage } from '../../../src/adapters/device/storage';
import { describeOnIos, keychainEntries, native, storedValues } from './adapterSupport';

describe('deviceStorage', () => {
  test('returns values in key order, with null for an absent key', async () => {
    await deviceStorage.setMany([
      ['first', ' padded '],
      ['second', ''],
    ]);

    expect(await deviceStorage.getMany(['second', 'absent', 'first'])).toEqual([
      '',
      null,
      ' padded ',
    ]);
  });

  test('lists the keys that remain after a removal', async () => {
    await deviceStorage.setMany([
      ['first', '1'],
      ['second', '2'],
    ]);
    await deviceStorage.removeMany(['first']);

    expect(await deviceStorage.listKeys()).toEqual(['second']);
  });

  test('does not pass an empty batch to the native module', async () => {
    await deviceStorage.setMany([]);
    await deviceStorage.removeMany([]);

    expect(native.asyncStorage.multiSet).not.toHaveBeenCalled();
    expect(native.asyncStorage.multiRemove).not.toHaveBeenCalled();
  });

  test('rejects when the disk is full', async () => {
    native.asyncStorage.multiSet.mockImplementation((_entries, callback) =>
      callback([{ message: 'database or disk is full' }]),
    );

    await expect(deviceStorage.setMany([['key', '1']])).rejects.toThrow('disk is full');
  });

  test('does not report an unreadable value as absent on the next read', async () => {
    native.asyncStorage.multiGet.mockImplementationOnce((_keys, callback) =>
      callback([{ message: 'Failed to read storage file.', key: 'damaged' }], [['damaged', null]]),
    );

    await expect(deviceStorage.getMany(['damaged'])).rejects.toThrow('Failed to read');
    await expect(deviceStorage.getMany(['damaged'])).rejects.toThrow('unreadable');
  });

  describeOnIos('on iOS', () => {
    test('keeps a short value above the inline threshold of 1,024 characters', async () => {
      await deviceStorage.setMany([['key', '']]);

      expect(storedValues.get('key')).toHaveLength(1025);
    });
  });
});

describe('deviceSecretStore', () => {
  const KEY = 'firebase:authUser:api-key:[DEFAULT]';
  const OLD_VALUE = 'old'.repeat(900);
  const NEW_VALUE = 'new'.repeat(400);
  /** Replacing OLD_VALUE takes 3 chunk writes, 1 header write and 6 chunk removals. */
  const REPLACEMENT_STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

  /** Replaces OLD_VALUE with NEW_VALUE, and fails after `stepCount` Keychain mutations. */
  async function interruptReplacement(stepCount) {
    await deviceSecretStore.setItem(KEY, OLD_VALUE);
    let stepIndex = 0;
    const { setValueWithKeyAsync, deleteValueWithKeyAsync } = native.secureStore;
    for (const mock of [setValueWithKeyAsync, deleteValueWithKeyAsync]) {
      const mutateKeychain = mock.getMockImplementation();
      mock.mockImplementation(async (...args) => {
        if (stepIndex++ === stepCount) throw new Error('interrupted');
        return mutateKeychain(...args);
      });
    }
    await expect(deviceSecretStore.setItem(KEY, NEW_VALUE)).rejects.toThrow('interrupted');
  }

  test.each([
    ['an empty value', ''],
    ['a value with line breaks', 'first\nsecond\r\n'],
    ['a long multi-byte value', `a${'😀薬'.repeat(1500)}`],
  ])('round-trips %s', async (_description, value) => {
    await deviceSecretStore.setItem(KEY, value);

    expect(await deviceSecretStore.getItem(KEY)).toBe(value);
  });

  test('stores well-formed chunks of at most 2,048 bytes', async () => {
    await deviceSecretStore.setItem(KEY, `a${'😀'.repeat(3000)}`);

    for (const chunk of keychainEntries.values()) {
      expect(Buffer.byteLength(chunk)).toBeLessThanOrEqual(2048);
      expect(chunk.isWellFormed()).toBe(true);
    }
  });

  test('keeps keys apart that differ only in escaped characters', async () => {
    const keys = ['a:b', 'a[b', 'a_b', 'a_58_b', 'a.b'];
    for (const key of keys) await deviceSecretStore.setItem(key, key);

    expect(await Promise.all(keys.map(deviceSecretStore.getItem))).toEqual(keys);
  });

  test('restricts entries to this device', async () => {
    await deviceSecretStore.setItem(KEY, 'token');

    const expectedOptions = {
      keychainAccessible: native.secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    };
    const options = native.secureStore.setValueWithKeyAsync.mock.calls.map((call) => call[2]);
    expect(options).toEqual([expectedOptions, expectedOptions]);
  });

  test('applies concurrent writes in call order', async () => {
    await Promise.all([
      deviceSecretStore.setItem(KEY, OLD_VALUE),
      deviceSecretStore.setItem(KEY, NEW_VALUE),
    ]);

    expect(await deviceSecretStore.getItem(KEY)).toBe(NEW_VALUE);
  });

  test.each(REPLACEMENT_STEPS)(
    'reads a whole value after a write stops at step %i',
    async (step) => {
      await interruptReplacement(step);

      expect(await deviceSecretStore.getItem(KEY)).toBe(step < 4 ? OLD_VALUE : NEW_VALUE);
    },
  );

  test.each(REPLACEMENT_STEPS)(
    'removes every chunk after a write stops at step %i',
    async (step) => {
      await interruptReplacement(step);
      await deviceSecretStore.removeItem(KEY);

      expect(keychainEntries.size).toBe(0);
    },
  );

  describe('with a missing chunk', () => {
    beforeEach(async () => {
      await deviceSecretStore.setItem(KEY, OLD_VALUE);
      keychainEntries.delete([...keychainEntries.keys()][1]);
    });

    test('reports the value as absent', async () => {
      expect(await deviceSecretStore.getItem(KEY)).toBeNull();
    });

    test('removes the chunks that follow it', async () => {
      await deviceSecretStore.removeItem(KEY);

      expect(keychainEntries.size).toBe(0);
    });

    test('reads a shorter value that reuses the slot', async () => {
      await deviceSecretStore.setItem(KEY, OLD_VALUE);
      await deviceSecretStore.setItem(KEY, NEW_VALUE);

      expect(await deviceSecretStore.getItem(KEY)).toBe(NEW_VALUE);
    });
  });

  test('rejects when the Keychain cannot be read', async () => {
    native.secureStore.getValueWithKeyAsync.mockRejectedValue(new Error('not allowed'));

    await expect(deviceSecretStore.getItem(KEY)).rejects.toThrow('not allowed');
  });
});
