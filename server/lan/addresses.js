import { BlockList, isIP, isIPv6 } from 'node:net';

/** The private and loopback addresses. No site on the internet has one. */
export const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '127.0.0.0/8',
  'fc00::/7',
  '::1/128',
];

// Containers, virtual machines and VPNs have addresses that no phone on the Wi-Fi can reach.
const VIRTUAL_INTERFACE =
  /^(docker|br-|veth|virbr|lx[cd]br|vboxnet|vmnet|u?tun|tap|wg|zt)|vmware|virtual/i;
const VIRTUALBOX_MAC = '0a:00:27';

const familyOf = address => `ipv${isIP(address)}`;

const privateRanges = new BlockList();
for (const [network, bits] of PRIVATE_RANGES.map(range => range.split('/'))) {
  privateRanges.addSubnet(network, Number(bits), familyOf(network));
}

export const isPrivate = address =>
  isIP(address) !== 0 && privateRanges.check(address, familyOf(address));

export const isEveryAddress = host => ['0.0.0.0', '::'].includes(host);

/** Such as `https://192.168.1.10:8080`. A socket of both families writes IPv4 as `::ffff:...`. */
export const originOf = (scheme, address, port) => {
  const host = address.replace(/^::ffff:(?=\d+\.)/, '');
  return `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

/**
 * Of `os.networkInterfaces()`, for a server that listens on `host`: the addresses that its
 * certificate must name, and those to give to phones, the likeliest first.
 */
export const lanAddresses = (interfaces, host) => {
  const own = Object.entries(interfaces)
    .flatMap(([name, entries]) =>
      entries.map(entry => ({
        ...entry,
        isVirtual: VIRTUAL_INTERFACE.test(name) || entry.mac.startsWith(VIRTUALBOX_MAC),
      }))
    )
    .filter(({ address }) => isPrivate(address))
    .sort((one, other) => one.isVirtual - other.isVirtual);
  const forPhones = isEveryAddress(host)
    ? own.filter(each => each.family === 'IPv4' && !each.internal).map(each => each.address)
    : [host];
  const certified = new Set([...forPhones, ...own.map(each => each.address), '127.0.0.1', '::1']);
  return { forPhones, certified: [...certified] };
};
