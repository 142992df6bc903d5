import { createNodeConnection, signInNewConnection } from '../../../dev/backend/accounts';
import { writeServerRecords } from '../../../dev/sample/serverRecords';
import { createRemoteStore } from '../../../src/adapters/firebase/remoteStore';
import { requestAccountDeletion } from '../../../src/adapters/firebase/requestAccountDeletion';
import { testRemoteContract } from '../../simulation/remoteContract';
import { createUser } from './emulatorAccount';

testRemoteContract(async () => {
  const userId = await createUser();
  const connection = await signInNewConnection(userId);
  return {
    userId,
    remote: createRemoteStore(connection),
    signedOutRemote: createRemoteStore(createNodeConnection()),
    seedRecords: writeServerRecords,
    deleteAccount: () => requestAccountDeletion(connection, userId),
  };
});
