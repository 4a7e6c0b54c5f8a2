import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { apiPort, databaseUrl, inboxPort, redisUrl, smtpPort } from './environment';

const CONNECT_TIMEOUT_MS = 3000;

async function checkService(name: string, variable: string, url: string, defaultPort: number) {
  if (!URL.canParse(url)) return `${variable} is not a URL.`;
  const { hostname, port } = new URL(url);
  const address = { host: hostname.replace(/[[\]]/g, ''), port: Number(port || defaultPort) };
  const socket = connect(address);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return null;
  } catch {
    return `${name} is not reachable at ${hostname}:${address.port}. Start it, or set ${variable}.`;
  } finally {
    socket.destroy();
  }
}

async function checkPort(port: number) {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    await once(server.close(), 'close');
    return null;
  } catch {
    return `Port ${port} is not available. Stop its process, or set API_PORT.`;
  }
}

function checkUv() {
  const { error } = spawnSync('uv', ['--version']);
  return error ? 'uv is not installed. Install it with "pip install uv".' : null;
}

/** Returns one line for each missing prerequisite. */
export async function findMissingPrerequisites(): Promise<string[]> {
  const results = await Promise.all([
    checkUv(),
    checkService('PostgreSQL', 'DATABASE_URL', databaseUrl, 5432),
    checkService('Redis', 'REDIS_URL', redisUrl, 6379),
    ...[apiPort, smtpPort, inboxPort].map(checkPort),
  ]);
  return results.filter((message) => message !== null);
}
