import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { createChunkedStorage } from '../../../src/data/chunkedStorage';

const OVERSIZE_TEXT = 'a'.repeat(1_000_001);

test.each([
  ['ASCII', OVERSIZE_TEXT],
  ['Japanese', '震'.repeat(400_000)],
  ['emoji', '😀'.repeat(300_000)],
])('stores oversize %s text in well-formed values of at most 1 MB', async (_name, text) => {
  const storage = createMemoryStorage();

  await createChunkedStorage(storage).set('key', text);

  for (const [key, value] of storage.values) {
    const bytes = Buffer.from(value);
    expect(bytes.length).toBeLessThanOrEqual(1_000_000);
    storage.values.set(key, bytes.toString());
  }
  const [readText] = await createChunkedStorage(storage).getMany(['key']);
  expect(readText === text).toBe(true);
});

test('keeps the previous value when a replacement stops before its pointer', async () => {
  const storage = createMemoryStorage();
  await createChunkedStorage(storage).set('key', OVERSIZE_TEXT);
  const relaunched = createChunkedStorage(storage);
  await relaunched.getMany(['key']);
  const { setMany } = storage;
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValue(new Error('Killed'));

  await expect(relaunched.set('key', 'b'.repeat(1_000_001))).rejects.toThrow('Killed');

  const [readText] = await createChunkedStorage(storage).getMany(['key']);
  expect(readText === OVERSIZE_TEXT).toBe(true);
});

test('removes the chunks of a replaced value', async () => {
  const storage = createMemoryStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.set('key', OVERSIZE_TEXT);

  await chunkedStorage.set('key', 'small');

  expect([...storage.values.keys()]).toEqual(['key']);
});
