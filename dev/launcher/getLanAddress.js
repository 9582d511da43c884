import { networkInterfaces } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

/**
 * Returns the address at which a phone on the same network reaches this computer, or localhost without a network.
 * REACT_NATIVE_PACKAGER_HOSTNAME overrides it, as it does for Metro.
 */
export function getLanAddress() {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || 'localhost';
}
