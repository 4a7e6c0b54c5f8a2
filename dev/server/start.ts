/** Starts the API, the worker and the mail sink, and with `--with-expo` also Expo. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import {
  apiPort,
  buildServerEnvironment,
  devDirectory,
  getNetworkUrl,
  inboxPort,
  serverDirectory,
  smtpPort,
} from './environment';
import { startMailSink } from './mailSink';
import { findMissingPrerequisites } from './prerequisites';

const UV_RUN = ['run', '--locked', '--quiet'];

function exitWithErrors(lines: string[]): never {
  process.stderr.write(`${lines.join('\n')}\n`);
  process.exit(1);
}

function prepareDatabase(env: NodeJS.ProcessEnv): void {
  for (const command of ['flask create-database', 'flask db upgrade']) {
    const { status } = spawnSync('uv', [...UV_RUN, ...command.split(' ')], {
      cwd: serverDirectory,
      env,
      stdio: 'inherit',
    });
    if (status !== 0) process.exit(1);
  }
}

function spawnServerProcess(command: string, env: NodeJS.ProcessEnv): ChildProcess {
  return spawn('uv', [...UV_RUN, ...command.split(' ')], {
    cwd: serverDirectory,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Expo inherits the terminal, which its QR code and keyboard shortcuts need. */
function spawnExpo(expoArguments: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...expoArguments], {
    cwd: devDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
}

/** Waits for a signal or the first child's exit, stops every child, and returns an exit code. */
async function superviseChildren(children: ChildProcess[]): Promise<number> {
  const exitCodes = children.map(async (child) => {
    const [exitCode] = await once(child, 'exit');
    return Number(exitCode ?? 1);
  });
  const signalled = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
  });
  const exitCode = await Promise.race([signalled, ...exitCodes]);
  for (const child of children) child.kill('SIGTERM');
  await Promise.all(exitCodes);
  return exitCode;
}

async function startStack(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'with-expo': { type: 'boolean' } },
    allowPositionals: true,
  });
  const missingPrerequisites = await findMissingPrerequisites();
  if (missingPrerequisites.length > 0) exitWithErrors(missingPrerequisites);

  const env = buildServerEnvironment();
  prepareDatabase(env);
  startMailSink(smtpPort, inboxPort);
  const children = [
    spawnServerProcess(
      `gunicorn --bind 0.0.0.0:${apiPort} --reload --graceful-timeout 1 --log-level warning`,
      env
    ),
    spawnServerProcess('celery --app shoalbook.worker --quiet worker --pool solo', env),
  ];
  if (values['with-expo']) children.push(spawnExpo(positionals));
  process.stdout.write(`[api] http://localhost:${apiPort}, from a phone ${getNetworkUrl()}\n`);
  process.exit(await superviseChildren(children));
}

startStack().catch((error: unknown) => exitWithErrors([String(error)]));
