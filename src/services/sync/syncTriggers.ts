import type { DeviceCopy } from '../../data/deviceCopy';
import type { Unsubscribe } from '../../types/device';
import type { Platform } from '../../types/platform';

/** Calls `listener` on reconnect, on return from the background, and when damage is found. */
export function subscribeToSyncTriggers(
  { network, lifecycle }: Pick<Platform, 'network' | 'lifecycle'>,
  deviceCopy: DeviceCopy,
  isUnreachable: () => boolean,
  listener: () => void,
): Unsubscribe {
  let wasConnected = true;
  let wasInBackground = lifecycle.getVisibility() === 'background';

  const subscriptions = [
    network.subscribe((isConnected) => {
      // A switch from a broken Wi-Fi network to mobile data reports no disconnection.
      if (isConnected && (!wasConnected || isUnreachable())) listener();
      wasConnected = isConnected;
    }),
    lifecycle.subscribe((visibility) => {
      if (visibility === 'inactive') return;
      if (visibility === 'active' && wasInBackground) listener();
      wasInBackground = visibility === 'background';
    }),
    deviceCopy.status.subscribe((status, previous) => {
      if (status.damagedPartitions.length > previous.damagedPartitions.length) listener();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
