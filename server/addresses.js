// Where people open a server that listens on every address.
import os from "node:os";

const EVERY_HOST = ["0.0.0.0", "::"];
const PRIVATE_ADDRESS = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
// Containers, virtual machines and VPNs have private addresses that no friend can reach.
const VIRTUAL_INTERFACE =
  /^(docker|podman|br-|veth|virbr|lx[cd]br|vbox|virtualbox|vm|bridge|u?tun|tap|wg)/i;

/** The address at which others on a private network reach the server directly, if there is one. */
export function findNetworkAddress({ host, trustedProxies }, port) {
  if (!EVERY_HOST.includes(host) || trustedProxies.length > 0) return undefined;
  const found = Object.entries(os.networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ address }) => PRIVATE_ADDRESS.test(address));
  return found && `http://${found.address}:${port}`;
}

const portOf = (address) => address.split(":").at(-1);

/** The address to open on the machine. A browser keeps its records by address, so HOST=0.0.0.0 mustn't change it. */
export function ownAddress({ host }, listening) {
  return EVERY_HOST.includes(host)
    ? `http://127.0.0.1:${portOf(listening)}`
    : listening;
}

export function describeAddresses(settings, listening) {
  const running = `Focus Camp is running at ${ownAddress(settings, listening)}`;
  const forOthers = findNetworkAddress(settings, portOf(listening));
  return forOthers
    ? `${running}\nOthers on your network can open ${forOthers}`
    : running;
}
