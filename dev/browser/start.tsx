import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { Root } from '../../app/root';
import { phoneControls } from './controls';
import { createBrowserPlatform, REDIRECT_PATH } from './platform';

if (location.pathname === REDIRECT_PATH) {
  // This is the sign-in pop-up: it passes its address to the app's window, which closes it.
  maybeCompleteAuthSession();
} else {
  const platform = createBrowserPlatform();
  window.phone = phoneControls;
  registerRootComponent(() => <Root platform={platform} />);
}
