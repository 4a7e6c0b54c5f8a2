import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

const DEFAULT_API_PORT = 8000;
const DEVELOPMENT_RATE_LIMIT = '10000/minute';

export const devDirectory = path.resolve(__dirname, '..');
export const serverDirectory = path.resolve(devDirectory, '../server');

export const apiPort = Number(process.env.API_PORT || DEFAULT_API_PORT);
export const smtpPort = apiPort + 1;
export const inboxPort = apiPort + 2;

/** Separates the database, files and Redis keys of stacks that run at the same time. */
const stackName = apiPort === DEFAULT_API_PORT ? 'shoalbook_dev' : `shoalbook_dev_${apiPort}`;
const dataDirectory = path.join(devDirectory, '.data', stackName);

export const databaseUrl = process.env.DATABASE_URL || `postgresql://localhost:5432/${stackName}`;
export const redisUrl = process.env.REDIS_URL || 'redis://localhost:6379/0';

/** Returns the API's URL as a phone on the same network reaches it. */
export function getNetworkUrl(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return `http://${address ?? 'localhost'}:${apiPort}`;
}

/** The key is random because the API listens on the network, and stored so that tokens last. */
function loadSecretKey(): string {
  const keyPath = path.join(dataDirectory, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

/** The caller's environment overrides the values above `process.env`, but not those below it. */
export function buildServerEnvironment(): NodeJS.ProcessEnv {
  return {
    PUBLIC_URL: getNetworkUrl(),
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    ALLOWED_ORIGINS: String.raw`^http://(localhost|127\.0\.0\.1):\d+$`,
    RATE_LIMIT_OPEN_ROUTES: DEVELOPMENT_RATE_LIMIT,
    RATE_LIMIT_CODE_PER_EMAIL: DEVELOPMENT_RATE_LIMIT,
    RATE_LIMIT_CODE_PER_ADDRESS: DEVELOPMENT_RATE_LIMIT,
    RATE_LIMIT_CODE_BURST_PER_ADDRESS: DEVELOPMENT_RATE_LIMIT,
    RATE_LIMIT_VERIFY_PER_ADDRESS: DEVELOPMENT_RATE_LIMIT,
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: stackName,
    JWT_SECRET_KEY: loadSecretKey(),
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(smtpPort),
    MAIL_USE_TLS: 'false',
    MAIL_USERNAME: '',
    MAIL_DEFAULT_SENDER: 'Shoalbook <codes@example.com>',
    FLASK_APP: 'shoalbook.app',
  };
}
