import { signInNewConnection } from '../../../dev/backend/accounts';
import { createRemoteStore } from '../../../src/adapters/firebase/remoteStore';
import serverDocuments from '../../fixtures/format-1/server.json';
import { createUser } from './emulatorAccount';

test('the rules accept the records of a phone that still writes format 1', async () => {
  const userId = await createUser();
  const remote = createRemoteStore(await signInNewConnection(userId));
  const profile = await remote.readDocument(userId, 'profile', userId);
  const { id, accountSubject, createdAt, updatedAt } = profile!.data;
  const profileFields = { id, accountSubject, createdAt, updatedAt: Number(updatedAt) + 1 };

  const writes = serverDocuments.map(({ entity, record }) => {
    const fields = entity === 'profile' ? profileFields : {};
    return remote.writeRecord(userId, { entity, record: { ...record, ...fields, userId } });
  });

  await expect(Promise.all(writes)).resolves.toHaveLength(serverDocuments.length);
});
