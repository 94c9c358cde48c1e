import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((path) => join(path, name)),
  );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executable) {
    console.error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executable;
}
