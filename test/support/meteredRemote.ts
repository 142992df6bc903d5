import type { RemoteStore } from '../../src/types/remote';

/**
 * Counts operations as Firestore bills them: a read per returned document and at least one per
 * query, a read per 1,000 aggregated entries, and the rules' read of the account on each write.
 */
export function createMeteredRemote(source: RemoteStore) {
  const usage = { readCount: 0, writeCount: 0 };

  async function countReads<Value>(request: Promise<Value>, getCount = (_value: Value) => 1) {
    const value = await request;
    usage.readCount += Math.max(1, Math.ceil(getCount(value)));
    return value;
  }

  const remote: RemoteStore = {
    isAccountActive: (...args) => countReads(source.isAccountActive(...args)),
    readDocument: (...args) => countReads(source.readDocument(...args)),
    listDocuments: (...args) => countReads(source.listDocuments(...args), (page) => page.length),
    countDocuments: (...args) =>
      countReads(source.countDocuments(...args), (count) => count / 1000),
    getChecksum: (...args) => countReads(source.getChecksum(...args), ({ count }) => count / 1000),
    writeRecord: (...args) => {
      usage.writeCount += 1;
      return countReads(source.writeRecord(...args));
    },
  };
  return { remote, usage };
}
