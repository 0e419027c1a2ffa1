import { once } from 'node:events';
import { connect } from 'node:net';

/** Returns whether a process accepts connections on `port` of localhost, over IPv4 or IPv6. */
export async function isPortInUse(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortIsFree(port) {
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the process that holds it (lsof -i :${port} names it) and try again.`,
    );
  }
}
