import type { KeyValueStore } from '../types/storage';
import { createChunkedStorage } from './chunkedStorage';

type ReadResult<Data> =
  { status: 'absent' } | { status: 'intact'; data: Data } | { status: 'damaged'; text: string };

/** Returns `data` as its type, or throws. */
type Parser<Data> = (data: unknown) => Data;

export function getAccountPrefix(userId: string): string {
  return `diary/${userId}/`;
}

function getEnvelopeStart(length: unknown): string {
  return `{"length":${String(length)},"data":`;
}

function encodeValue(data: unknown): string {
  const json = JSON.stringify(data);
  return `${getEnvelopeStart(json.length)}${json}}`;
}

function decodeValue<Data>(text: string | null, parse: Parser<Data>): ReadResult<Data> {
  if (text === null) return { status: 'absent' };
  try {
    const { length, data } = JSON.parse(text) as { length: unknown; data: unknown };
    const actualLength = text.length - getEnvelopeStart(length).length - 1;
    if (actualLength !== length) return { status: 'damaged', text };
    return { status: 'intact', data: parse(data) };
  } catch {
    return { status: 'damaged', text };
  }
}

/** One account's JSON values. Each write is atomic; keys are relative to the account's prefix. */
export function createValueStore(storage: KeyValueStore, userId: string) {
  const prefix = getAccountPrefix(userId);
  const chunkedStorage = createChunkedStorage(storage);
  let isClosed = false;

  function assertOpen(key: string): void {
    if (isClosed) throw new Error(`Cannot change "${key}": the account is closed`);
  }

  async function write(key: string, data: unknown): Promise<void> {
    assertOpen(key);
    await chunkedStorage.set(prefix + key, encodeValue(data));
  }

  /** Lists the keys that start with `keyPrefix`, with `keyPrefix` removed. */
  async function listSuffixes(keyPrefix: string): Promise<string[]> {
    const fullPrefix = prefix + keyPrefix;
    const keys = await storage.listKeys();
    return keys
      .filter((key) => key.startsWith(fullPrefix))
      .map((key) => key.slice(fullPrefix.length));
  }

  return {
    write,
    listSuffixes,
    async read<Data>(key: string, parse: Parser<Data>): Promise<ReadResult<Data>> {
      const [text = null] = await chunkedStorage.getMany([prefix + key]);
      return decodeValue(text, parse);
    },
    async readMany<Data>(keys: readonly string[], parse: Parser<Data>) {
      const texts = await chunkedStorage.getMany(keys.map((key) => prefix + key));
      return texts.map((text) => decodeValue(text, parse));
    },
    async remove(key: string): Promise<void> {
      assertOpen(key);
      await chunkedStorage.remove(prefix + key);
    },
    /** Copies the damaged `text` of `key` to an unused key, so that `key` can be written again. */
    async quarantine(key: string, text: string): Promise<void> {
      const keyPrefix = `damaged/${key}/`;
      const copyCount = (await listSuffixes(keyPrefix)).length;
      await write(`${keyPrefix}${copyCount}`, text);
    },
    close(): void {
      isClosed = true;
    },
  };
}

export type ValueStore = ReturnType<typeof createValueStore>;
