import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

/** Returns the path of the first of `commands` on PATH, or throws an error that names `description`. */
export function findExecutable(commands, description) {
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`"${commands[0]}" is not on PATH. Install ${description}, then run this command again.`);
  }
  return executablePath;
}

export async function assertPortsAvailable(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that uses it, then run this command again.`);
    }
    await once(server.close(), 'close');
  }
}
