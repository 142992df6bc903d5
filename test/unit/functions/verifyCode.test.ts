import { computeCodeHash } from '../../../functions/src/signIn/attempt';
import { verifyCode } from '../../../functions/src/signIn/verifyCode';

const HASH_KEY = 'hash-key';
const CORRECT_CODE = '12345678';

const attempt = {
  email: 'ann@example.com',
  limitId: 'limit-1',
  nonce: 'nonce-1',
  codeHash: computeCodeHash(HASH_KEY, 'nonce-1', CORRECT_CODE),
  requestedAt: 0,
  wrongCodeHashes: [],
};

/** Runs `verifyCode` on a mock Firestore whose document references are collection names. */
async function runVerification(code) {
  const writtenCollections = [];
  const transaction = {
    get: async (name) => ({ data: () => (name === 'signInAttempts' ? attempt : undefined) }),
    update: (name) => writtenCollections.push(name),
    set: (name) => writtenCollections.push(name),
  };
  const firestore = {
    collection: (name) => ({ doc: () => name }),
    runTransaction: (callback) => callback(transaction),
  };
  const { status } = await verifyCode({ firestore, hashKey: HASH_KEY, getTime: () => 0 }, {}, code);
  return { status, writtenCollections };
}

test.each([
  { code: CORRECT_CODE, status: 'verified' },
  { code: '00000000', status: 'wrong' },
])('a $status code takes the write lock of both counts', async ({ code, status }) => {
  expect(await runVerification(code)).toEqual({
    status,
    writtenCollections: ['signInAttempts', 'signInLimits'],
  });
});
