import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreFailure } from './nativeErrors';

/**
 * Android refuses a release once the activity is destroyed, and while it still holds that tag it
 * does not keep the next activity's screen on.
 */
const unreleasedTags: string[] = [];

function releaseTag(tag: string): void {
  deactivateKeepAwake(tag).catch(() => unreleasedTags.push(tag));
}

export function keepScreenAwake(): () => void {
  unreleasedTags.splice(0).forEach(releaseTag);
  // Each caller has its own tag, so that it cannot release another caller's request.
  const tag = randomUUID();
  ignoreFailure(activateKeepAwakeAsync(tag));
  return () => releaseTag(tag);
}
