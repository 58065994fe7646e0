import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.join(__dirname, '..');

/** Runs Expo's CLI on the dev entry, with no request to Expo's servers. */
export function spawnExpo(
  args: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {},
): ChildProcess {
  // With no terminal, the CLI would still try to download its debugger.
  const headlessSetting = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_DIRECTORY,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...headlessSetting,
      ...environment,
    },
  });
}
