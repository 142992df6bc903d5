import { adminAuth, adminFirestore } from '../../../dev/backend/admin';
import type { AppDriver } from '../../../dev/driver/appDriver';
import { eraseAccount } from '../../../functions/src/accounts/eraseAccount';

export function answerUnlockPrompt(
  app: AppDriver,
  answer: 'Recognised' | 'Not recognised' | 'Cancel',
) {
  return app.getControl(answer, app.page.getByRole('dialog', { name: 'Phone unlock' })).tap();
}

/** Lists the keys of the app's storage and secure store, without the simulated phone's own. */
export function listStorageKeys(app: AppDriver): Promise<string[]> {
  return app.page.evaluate(() =>
    Object.keys(localStorage).filter((key) => !key.startsWith('preview/')),
  );
}

/** Revokes the tokens of `userId` on the server, and relaunches the app. */
export async function expireSignIn(app: AppDriver, userId: string) {
  // Revocation applies only to tokens issued in an earlier second.
  await app.page.waitForTimeout(1000);
  await adminAuth.revokeRefreshTokens(userId);
  await app.relaunch();
}

export function deleteServerAccount(userId: string) {
  return eraseAccount({ auth: adminAuth, firestore: adminFirestore }, userId);
}

export async function confirmAccountDeletion(app: AppDriver) {
  await app.page.getByLabel('Type DELETE to confirm').fill('delete ');
  await app.tap('Delete my account');
}

export async function submitAccountDeletion(app: AppDriver) {
  await app.tap('Settings');
  await app.tap('Delete account');
  await confirmAccountDeletion(app);
}
