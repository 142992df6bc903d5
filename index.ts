import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './app/root';
import { readBuildSettings } from './src/adapters/device/buildSettings';
import { createDeviceServices } from './src/adapters/device/createDeviceServices';
import { deviceSecretStore } from './src/adapters/device/secretStore';
import { createAuthGateway } from './src/adapters/firebase/authGateway';
import { createFirebaseConnection } from './src/adapters/firebase/connection';
import { createRemoteStore } from './src/adapters/firebase/remoteStore';
import type { Platform } from './src/types/platform';

const connection = createFirebaseConnection({
  settings: readBuildSettings(),
  secrets: deviceSecretStore,
});

const platform: Platform = {
  ...createDeviceServices(),
  auth: createAuthGateway(connection),
  remote: createRemoteStore(connection),
};

registerRootComponent(() => createElement(Root, { platform }));
