import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const SERVER_DIRECTORY = resolve(__dirname, '../../server');

/** Returns the server's interpreter, or exits with the command that installs it. */
export function getServerPython(): string {
  if (!existsSync(resolve(SERVER_DIRECTORY, '.venv/bin/couplet'))) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  return resolve(SERVER_DIRECTORY, '.venv/bin/python');
}
