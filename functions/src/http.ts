export interface HttpRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: Buffer | undefined;
  /** The X-Forwarded-For header. */
  forwardedFor: string | undefined;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

export type FormValues = Partial<Record<string, string>>;

export const BASE_POLICY = "default-src 'none'; base-uri 'none'; frame-ancestors 'none'";

const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': BASE_POLICY,
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
};

export function createResponse(
  status: number,
  headers: Record<string, string> = {},
  body: string | Buffer = '',
): HttpResponse {
  return { status, headers: { ...DEFAULT_HEADERS, ...headers }, body };
}

export function createJsonResponse(status: number, value: unknown): HttpResponse {
  return createResponse(status, { 'Content-Type': 'application/json' }, JSON.stringify(value));
}
