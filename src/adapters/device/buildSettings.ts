import { z } from 'zod';

import type { FirebaseSettings } from '../firebase/connection';

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z
    .string()
    .trim()
    .regex(/^[\w-]+$/),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z
    .string()
    .trim()
    .regex(/^[a-z][a-z0-9-]+$/),
  EXPO_PUBLIC_FUNCTIONS_URL: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/?#][^\s?#]*$/),
});

/** Throws an error that names every missing or malformed variable. The build calls this too. */
export function readBuildSettings(): FirebaseSettings {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const parsed = variablesSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  });
  if (!parsed.success) {
    const names = parsed.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`Missing or malformed Firebase settings: ${names}. See .env.example.`);
  }

  return {
    apiKey: parsed.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: parsed.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: parsed.data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
  };
}
