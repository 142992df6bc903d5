import { FirebaseError } from 'firebase/app';

export function hasFirebaseCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}
