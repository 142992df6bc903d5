import ipaddr from 'ipaddr.js';

/**
 * Returns the address that the caller cap counts. Google's front end appends the peer's address
 * to X-Forwarded-For, so only the last entry is beyond the caller's control. An IPv6 subscriber
 * controls a whole /64 prefix, which therefore counts as one address.
 */
export function getCallerAddress(forwardedFor: string | undefined): string {
  const lastEntry = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  return ipaddr.process(lastEntry).toByteArray().slice(0, 8).join('.');
}
