import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const environment: Record<string, string | undefined> = process.env;
  const { CHROMIUM_PATH, PATH = '' } = environment;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}
