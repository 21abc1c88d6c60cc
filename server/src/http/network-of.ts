import ipaddr from 'ipaddr.js';

const NETWORK_GROUPS = 4;

/** What a rate limit counts as one guest. An IPv6 device can use any address of its /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toNormalizedString().split(':', NETWORK_GROUPS).join(':');
}
