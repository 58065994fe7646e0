import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY_PATH = path.join(__dirname, '../../server/src/main.ts');

export interface ServerProcess {
  url: string;
  /** Sends signal and resolves with the exit code, which is null if the signal killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs entryPath, by default the real API, in a child process on a free loopback port. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = SERVER_ENTRY_PATH,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const origin = /listening at (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (origin) resolve(origin);
    });
    child.once('error', reject);
    child.once('close', (code) => reject(new Error(`exit code ${code}: ${errorOutput.trim()}`)));
  });

  return {
    url,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
