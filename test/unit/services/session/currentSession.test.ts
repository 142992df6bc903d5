import { deleteAccount } from '../../../../src/services/session/deleteAccount';
import { startSession } from '../../../../src/services/session/launch';
import { createSession } from '../../../../src/services/session/session';
import { signIn } from '../../../../src/services/session/signIn';
import { createTestPlatform, factory, TEST_IDENTITY } from '../../../support/createTestPlatform';
import {
  flushPromises,
  getPhase,
  launchSession,
  launchSignedIn,
} from '../../../support/launchSession';

/** Makes `mock` return a pending promise, and returns the function that resolves it. */
function deferResult(mock: jest.Mock) {
  let resolveResult;
  mock.mockReturnValue(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult;
}

describe('a session that replaces another in the same process', () => {
  test('opens the account of a sign-in that the previous session began', async () => {
    const device = createTestPlatform();
    const resolveSignIn = deferResult(device.platform.auth.signIn);
    const attempt = signIn(await launchSession(device), 'sign-in');
    const nextSession = await launchSession(device);

    resolveSignIn({ status: 'signed-in', identity: TEST_IDENTITY });
    await attempt;

    expect(getPhase(nextSession).status).toBe('signed-in');
  });

  test('signs out after a deletion that the previous session began', async () => {
    const { session, device, platform } = await launchSignedIn();
    const resolveDeletion = deferResult(platform.auth.deleteAccount);
    const deletion = deleteAccount(session);
    const nextSession = await launchSession(device);

    resolveDeletion('deleted');
    await deletion;

    expect(getPhase(nextSession)).toEqual({ status: 'signed-out', reason: 'account-deleted' });
  });

  test('closes an account that the previous session opened after it was stopped', async () => {
    const device = createTestPlatform();
    const previousSession = createSession(device.platform);
    const stopSession = startSession(previousSession);
    stopSession();
    await flushPromises();
    await signIn(previousSession, 'sign-in');

    await launchSession(device);

    const { repository } = getPhase(previousSession).account;
    await expect(repository.save([factory.buildMedication()])).rejects.toThrow();
  });
});
