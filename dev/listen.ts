// Opens a port, on this computer alone unless told otherwise.

import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Resolves to the port. Port 0 takes any that is free. */
export async function listen(
  server: Server,
  port = 0,
  host = LOOPBACK
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
