import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

/** A dual-stack socket prefixes an IPv4 address with `::ffff:`, and some proxies append the source port. */
const IPV4_PATTERN = /^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/;
const BRACKETED_IPV6_PATTERN = /^\[(.+)\](?::\d+)?$/;

/** Returns what the rate limits count by: the client's IPv4 address or its IPv6 /56 subnet. */
export function getClientKey({ ip = '' }: Request): string {
  return IPV4_PATTERN.exec(ip)?.[1] ?? ipKeyGenerator(ip.replace(BRACKETED_IPV6_PATTERN, '$1'));
}
