import ipaddr from 'ipaddr.js';
import { plainText } from './typed-text';

/** One IPv4 address, a network or a range, as routers print them. Hotspots know no IPv6. */
export function readTypedAddresses(typed: string): string | undefined {
  const [first = '', sign, rest = '', ...more] = plainText(typed)
    .replace(/\u2013/g, '-')
    .split(/([/-])/)
    .map((part) => part.trim());
  const start = readAddress(first);
  if (!start || more.length > 0) return undefined;
  if (!sign) return start.toString();
  if (sign === '-') {
    const end = readAddress(rest);
    const order = (address: ipaddr.IPv4): number => address.octets.reduce((sum, octet) => sum * 256 + octet);
    return end && order(start) <= order(end) ? `${start}-${end}` : undefined;
  }
  const bits = /^\d\d?$/.test(rest) ? Number(rest) : readAddress(rest)?.prefixLengthFromSubnetMask();
  // A length of 0 would cover everyone.
  if (!bits || bits > 32) return undefined;
  return bits === 32 ? start.toString() : `${ipaddr.IPv4.networkAddressFromCIDR(`${start}/${bits}`)}/${bits}`;
}

/** Labels on devices pad with zeros, which never mean octal; some keypads have a comma and no dot. */
function readAddress(text: string): ipaddr.IPv4 | undefined {
  const dotted = text.replaceAll(',', '.').replace(/\b0{1,2}(?=\d)/g, '');
  return ipaddr.IPv4.isValidFourPartDecimal(dotted) ? ipaddr.IPv4.parse(dotted) : undefined;
}
