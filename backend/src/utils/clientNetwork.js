import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, since a subscriber holds a whole one. */
export function getClientNetwork({ ip }) {
  // Express has no address once the socket is closed, and a proxy may forward any text.
  if (!ip || !ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  const prefixGroups = address.parts.slice(0, 4).map(group => group.toString(16));
  return `${prefixGroups.join(':')}::/64`;
}
