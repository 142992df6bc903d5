// Some iOS versions refuse values over 2,048 bytes, so a value is stored in chunks. Each key has
// two slots of chunks and a header that names the current slot. A write fills the other slot and
// then replaces the header, so an interrupted write leaves the previous value readable.

import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../../types/storage';

type Slot = 'a' | 'b';

interface Header {
  slot: Slot;
  chunkCount: number;
}

/** Matches up to 500 code points, which is at most 2,000 bytes of UTF-8. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

const OPTIONS: SecureStore.SecureStoreOptions = {
  // Excluded from backups, and still available to a sync that finishes after the screen locks.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore accepts only `[\w.-]` in keys. The escaping is one to one. */
function getEntryKey(key: string, entryName: string): string {
  const escapedKey = key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${escapedKey}.${entryName}`;
}

function readEntry(key: string, entryName: string): Promise<string | null> {
  return SecureStore.getItemAsync(getEntryKey(key, entryName), OPTIONS);
}

function writeEntry(key: string, entryName: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(getEntryKey(key, entryName), value, OPTIONS);
}

function removeEntry(key: string, entryName: string): Promise<void> {
  return SecureStore.deleteItemAsync(getEntryKey(key, entryName), OPTIONS);
}

async function readHeader(key: string): Promise<Header | null> {
  const headerJson = await readEntry(key, 'header');
  return headerJson === null ? null : (JSON.parse(headerJson) as Header);
}

async function readChunks(key: string, slot: Slot): Promise<string[]> {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await readEntry(key, `${slot}${chunks.length}`);
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

/** Removes the last chunk first, so that `readChunks` finds whatever an interruption leaves. */
async function removeChunks(key: string, { slot, chunkCount }: Header): Promise<void> {
  for (let index = chunkCount - 1; index >= 0; index -= 1) {
    await removeEntry(key, `${slot}${index}`);
  }
}

/** Removes the chunks that an interrupted call left in a slot that no header names. */
async function removeOrphanedChunks(key: string, slot: Slot): Promise<void> {
  const chunks = await readChunks(key, slot);
  await removeChunks(key, { slot, chunkCount: chunks.length });
}

async function readValue(key: string): Promise<string | null> {
  const header = await readHeader(key);
  if (header === null) return null;
  const chunks = await readChunks(key, header.slot);
  // Android discards an entry that it cannot decrypt. The value is then absent, not truncated.
  return chunks.length === header.chunkCount ? chunks.join('') : null;
}

async function writeValue(key: string, value: string): Promise<void> {
  const previous = await readHeader(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const header: Header = { slot: previous?.slot === 'a' ? 'b' : 'a', chunkCount: chunks.length };

  await removeOrphanedChunks(key, header.slot);
  for (const [index, chunk] of chunks.entries()) {
    await writeEntry(key, `${header.slot}${index}`, chunk);
  }
  await writeEntry(key, 'header', JSON.stringify(header));
  if (previous) await removeChunks(key, previous);
}

async function removeValue(key: string): Promise<void> {
  const header = await readHeader(key);
  await removeEntry(key, 'header');
  if (header) await removeChunks(key, header);
  await removeOrphanedChunks(key, 'a');
  await removeOrphanedChunks(key, 'b');
}

const mutex = new Mutex();

export const deviceSecretStore: SecretStore = {
  getItem: (key) => mutex.runExclusive(() => readValue(key)),
  setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
  removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
};
