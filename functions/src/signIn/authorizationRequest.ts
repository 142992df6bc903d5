import { z } from 'zod';

const authorizationRequestSchema = z.object({
  mode: z.enum(['sign-in', 'create-account']).default('sign-in'),
  state: z.string().regex(/^[\w.~-]{8,128}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  redirect_uri: z.string(),
});

/** The query parameters with which the app opens the page, under their OAuth names. */
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export function parseAuthorizationRequest(
  query: unknown,
  allowedRedirectUris: readonly string[],
): AuthorizationRequest | null {
  const request = authorizationRequestSchema.safeParse(query).data;
  return request && allowedRedirectUris.includes(request.redirect_uri) ? request : null;
}
