import { isIPv4, isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

function expandIpv6Groups(address: string): string[] {
  const [head = [], tail = []] = address.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail];
}

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds all of it. */
export function identifyNetwork(clientAddress: string): string {
  const address = clientAddress.replace(/^::ffff:(?=.*\.)/i, '');
  if (isIPv4(address)) return address;
  if (!isIPv6(address)) return 'unknown';
  // A zone index, as in `fe80::1%eth0`, may contain colons.
  const groups = expandIpv6Groups(address.replace(/%.*/, ''));
  return `${groups.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')}::/64`;
}
