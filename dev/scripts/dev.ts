/** `npm run dev`: prepares the database, then runs the server and Expo until either exits. */
import { spawn, spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

import { getServerPython, SERVER_DIRECTORY } from './serverPython';

const python = getServerPython();
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

// The server runs in its own directory, so a path relative to the repository is made absolute.
if (process.env.DEV_VIDEO_DIRECTORY) {
  process.env.DEV_VIDEO_DIRECTORY = resolve(process.env.DEV_VIDEO_DIRECTORY);
}

const preparation = spawnSync(python, ['-m', 'dev', 'prepare'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

// The API listens on every interface so that a phone on the same network can reach it.
const server = spawn(python, ['-m', 'dev', 'stack', '--host', '0.0.0.0', '--port', apiPort], {
  cwd: SERVER_DIRECTORY,
  stdio: ['ignore', 'inherit', 'inherit'],
});
// Expo owns the terminal's input, for its QR code and keyboard commands.
const expo = spawn('expo', ['start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' });

const children = [server, expo];
const stopChildren = (): void => children.forEach((child) => child.kill('SIGTERM'));
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}
