import { registerRootComponent } from 'expo';

import { Root } from '../../app/root';
import { createDeviceServices } from '../../src/adapters/device/createDeviceServices';
import { deviceSecretStore } from '../../src/adapters/device/secretStore';
import { createAuthGateway } from '../../src/adapters/firebase/authGateway';
import { createRemoteStore } from '../../src/adapters/firebase/remoteStore';
import { createEmulatorConnection } from '../backend/emulatorConnection';

const connection = createEmulatorConnection({
  host: process.env.EXPO_PUBLIC_BACKEND_HOST,
  secrets: deviceSecretStore,
});
const auth = createAuthGateway(connection);
const platform = { ...createDeviceServices(), auth, remote: createRemoteStore(connection) };

registerRootComponent(() => <Root platform={platform} />);
