import type { KeyValueStore } from '../types/storage';

/** Android cannot read a value of about 2 MB back. */
const MAX_VALUE_BYTES = 1_000_000;
/** A UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_CHUNK_LENGTH = Math.floor(MAX_VALUE_BYTES / 3);
const POINTER_PATTERN = /^chunks:(\d+):(\d{1,4})$/;

interface ChunkPointer {
  generation: number;
  chunkCount: number;
}

function isOversize(text: string): boolean {
  if (text.length <= MAX_CHUNK_LENGTH) return false;
  // A quantifier here would overflow the regular expression engine's stack on a long run.
  const nonAsciiCount = text.length - text.replace(/[^ -~]/g, '').length;
  return text.length + 2 * nonAsciiCount > MAX_VALUE_BYTES;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage would replace each half of a split surrogate pair with U+FFFD.
    if (/[\uDC00-\uDFFF]/.test(text.charAt(end))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, generation: number, index: number): string {
  return `${key}#${generation}.${index}`;
}

function listChunkKeys(key: string, { generation, chunkCount }: ChunkPointer): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, generation, index));
}

/**
 * Stores an oversize value as chunks, with a pointer under its key. The pointer is written last
 * and names a new generation of chunks, so replacing a value stays atomic.
 */
export function createChunkedStorage(storage: KeyValueStore) {
  const pointers = new Map<string, ChunkPointer>();
  let lastGeneration = 0;

  async function resolvePointer(key: string, text: string | null): Promise<string | null> {
    const match = text === null ? null : POINTER_PATTERN.exec(text);
    if (!match) return text;
    const pointer = { generation: Number(match[1]), chunkCount: Number(match[2]) };
    pointers.set(key, pointer);
    lastGeneration = Math.max(lastGeneration, pointer.generation);
    return (await storage.getMany(listChunkKeys(key, pointer))).join('');
  }

  async function writeChunks(key: string, text: string): Promise<ChunkPointer> {
    const generation = ++lastGeneration;
    const chunks = splitText(text);
    await storage.setMany(
      chunks.map((chunk, index) => [getChunkKey(key, generation, index), chunk]),
    );
    return { generation, chunkCount: chunks.length };
  }

  async function replacePointer(key: string, pointer: ChunkPointer | null): Promise<void> {
    const previous = pointers.get(key);
    if (pointer) pointers.set(key, pointer);
    else pointers.delete(key);
    if (previous) await storage.removeMany(listChunkKeys(key, previous));
  }

  return {
    async getMany(keys: readonly string[]): Promise<(string | null)[]> {
      const texts = await storage.getMany(keys);
      return Promise.all(keys.map((key, index) => resolvePointer(key, texts[index] ?? null)));
    },
    async set(key: string, text: string): Promise<void> {
      const pointer = isOversize(text) ? await writeChunks(key, text) : null;
      const value = pointer ? `chunks:${pointer.generation}:${pointer.chunkCount}` : text;
      await storage.setMany([[key, value]]);
      await replacePointer(key, pointer);
    },
    async remove(key: string): Promise<void> {
      await storage.removeMany([key]);
      await replacePointer(key, null);
    },
  };
}
