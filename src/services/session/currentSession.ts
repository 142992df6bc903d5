// Android can recreate its activity while JavaScript keeps running. The root then remounts and
// starts a new session, which must receive the result of any request that the previous one began.

import type { Platform } from '../../types/platform';
import type { Session } from '../../types/session';

const sessionByPlatform = new WeakMap<Platform, Promise<Session>>();

export function setCurrentSession(session: Session, loadPromise: Promise<void>): void {
  const loadedSession = loadPromise.then(() => session);
  sessionByPlatform.set(session.platform, loadedSession);
}

/** Resolves to the last session started on `session.platform`, once loaded, or else to `session`. */
export function getCurrentSession(session: Session): Promise<Session> {
  return sessionByPlatform.get(session.platform) ?? Promise.resolve(session);
}
