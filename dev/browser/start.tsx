import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';

import { Root } from '../../app/root';
import { phoneControls } from './controls';
import { createBrowserPlatform, REDIRECT_PATH } from './platform';
import { emulatePhoneTouch } from './touch';

if (location.pathname === REDIRECT_PATH) {
  // This is the sign-in pop-up: it passes its address to the app's window, which closes it.
  maybeCompleteAuthSession();
} else {
  // Hidden tabs leave the page's layout, as they leave the view hierarchy on a phone.
  enableScreens();
  emulatePhoneTouch();
  const platform = createBrowserPlatform();
  window.phone = phoneControls;
  registerRootComponent(() => <Root platform={platform} />);
}
