import { z } from 'zod';

import { idField } from '../../domain/records/fields';
import { textScaleField, themePreferenceField } from '../../domain/records/profile';
import type { AccountIdentity } from '../../types/auth';
import type { Appearance, SessionRecord } from '../../types/session';
import type { KeyValueStore } from '../../types/storage';

export const SESSION_KEY = 'daytide/session';
export const APPEARANCE_KEY = 'daytide/appearance';
export const DEFAULT_APPEARANCE: Appearance = { theme: 'system', textScale: 1 };

const FORMAT_VERSION = 1;

const newerFormatSchema = z.object({ version: z.int().gt(FORMAT_VERSION) });

const recordSchema = z.object({
  identity: z.object({ userId: idField, accountId: z.string(), displayName: z.string() }),
  isQuickUnlockEnabled: z.boolean(),
  isLockScreenCardEnabled: z.boolean(),
  isDeletionRequested: z.boolean(),
  isErasePending: z.boolean(),
});

// The profile holds the original, so a damaged cache loses nothing.
const appearanceSchema = z
  .object({ theme: themePreferenceField, textScale: textScaleField })
  .catch(DEFAULT_APPEARANCE);

export type StoredSession =
  | { status: 'found'; record: SessionRecord }
  | { status: 'no-session' | 'damaged-session' | 'newer-format' };

/** Returns `null` when `text` is absent or is not JSON. */
function parseJson(text: string | null): unknown {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

function parseStoredSession(text: string | null): StoredSession {
  if (text === null) return { status: 'no-session' };
  const value = parseJson(text);
  if (newerFormatSchema.safeParse(value).success) return { status: 'newer-format' };
  const parsed = recordSchema.safeParse(value);
  return parsed.success ? { status: 'found', record: parsed.data } : { status: 'damaged-session' };
}

export function createSessionRecord(identity: AccountIdentity): SessionRecord {
  return {
    identity,
    isQuickUnlockEnabled: false,
    isLockScreenCardEnabled: false,
    isDeletionRequested: false,
    isErasePending: false,
  };
}

/** Reads everything that launch needs before the diary, normally in one storage call. */
export async function readLaunchState(storage: KeyValueStore) {
  const [sessionText = null, appearanceText = null] = await storage
    .getMany([SESSION_KEY, APPEARANCE_KEY])
    // One unreadable value fails the batch, and the appearance cache must not block the diary.
    .catch(() => storage.getMany([SESSION_KEY]));
  return {
    storedSession: parseStoredSession(sessionText),
    appearance: appearanceSchema.parse(parseJson(appearanceText)),
  };
}

export function writeSessionRecord(storage: KeyValueStore, record: SessionRecord): Promise<void> {
  return storage.setMany([[SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, ...record })]]);
}

export function removeSessionRecord(storage: KeyValueStore): Promise<void> {
  return storage.removeMany([SESSION_KEY]);
}

export function writeAppearance(storage: KeyValueStore, appearance: Appearance): Promise<void> {
  return storage.setMany([[APPEARANCE_KEY, JSON.stringify(appearance)]]);
}
