/** Unencrypted app storage. Every method rejects on failure; `null` means the key is absent. */
export interface KeyValueStore {
  /** Returns the values in the order of `keys`. */
  getMany: (keys: readonly string[]) => Promise<(string | null)[]>;
  /** Not atomic: a failure or a process kill may leave any subset of `entries` written. */
  setMany: (entries: readonly (readonly [key: string, value: string])[]) => Promise<void>;
  removeMany: (keys: readonly string[]) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}

/** Keychain or Keystore storage. Accepts any key and a value of any length. */
export interface SecretStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
