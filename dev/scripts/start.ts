import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import qrCode from 'qrcode-terminal';

import { DEV_DIRECTORY, spawnExpo } from './expoCli';

const environment: Record<string, string | undefined> = process.env;
const { DATABASE_URL, PORT = '3000', EXPO_PORT = '8081', HOST = '0.0.0.0' } = environment;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const apiEntryPath = path.join(
  DEV_DIRECTORY,
  DATABASE_URL ? '../server/src/main.ts' : 'api/main.ts',
);
const phoneUrl = `exp://${findLanAddress()}:${EXPO_PORT}`;

// In a terminal, Expo prints its own QR code.
if (!process.stdout.isTTY) qrCode.generate(phoneUrl, { small: true });
console.log(`Phone:   ${phoneUrl}`);
console.log(`Preview: http://localhost:${EXPO_PORT}`);
console.log(
  `API:     http://localhost:${PORT} (${DATABASE_URL ? 'real, on DATABASE_URL' : 'fake, because DATABASE_URL is not set'})`,
);

const children = [
  spawn(process.execPath, ['--import', 'tsx', apiEntryPath], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST, PORT },
  }),
  spawnExpo(['start', '--port', EXPO_PORT], 'inherit', {
    EXPO_PUBLIC_API_PORT: PORT,
  }),
];

function stopChildren(): void {
  for (const child of children) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, stopChildren);
for (const child of children) {
  child.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
