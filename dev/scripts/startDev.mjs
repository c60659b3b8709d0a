// @ts-check
// Runs the dev server, then Expo. When either exits, or on a signal, both stop.
import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { ROOT_DIRECTORY, spawnExpo } from './expoCli.mjs';

const READY_POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 15_000;

const httpAddress = process.env.HTTP_ADDR || ':8080';
const apiPort = httpAddress.slice(httpAddress.lastIndexOf(':') + 1);
const apiHost = httpAddress.slice(0, httpAddress.lastIndexOf(':')) || '127.0.0.1';
const appPort = process.env.DEV_APP_PORT || '8081';

/** @type {import('node:child_process').ChildProcess | undefined} */
let expo;
let isStopping = false;

// `go run` does not forward signals to the program, so both get a process group to signal.
const server = spawn('go', ['-C', 'server', 'run', './dev'], {
  cwd: ROOT_DIRECTORY,
  detached: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HTTP_ADDR: httpAddress, DEV_APP_PORT: appPort },
});

/** @param {NodeJS.Signals} signal */
function signalChildren(signal) {
  expo?.kill(signal);
  try {
    if (server.pid) process.kill(-server.pid, signal);
  } catch (error) {
    // ESRCH: the process group has already exited.
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'ESRCH') throw error;
  }
}

/** @param {number} exitCode */
function stopChildren(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  // On SIGINT, unlike SIGTERM, `go run` waits for the program's graceful shutdown.
  signalChildren('SIGINT');
  setTimeout(() => signalChildren('SIGKILL'), SHUTDOWN_TIMEOUT_MS).unref();
}

function isServerReady() {
  return fetch(`http://${apiHost}:${apiPort}/dev/ready`, {
    signal: AbortSignal.timeout(2000),
  }).then(
    (response) => response.ok,
    () => false,
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));
server.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
server.on('error', (error) => {
  console.error(`Cannot run "go" (${error.message}). Install Go and put it on PATH.`);
  stopChildren(1);
});

console.log('Building and starting the dev server...');
while (!isStopping && !(await isServerReady())) await delay(READY_POLL_INTERVAL_MS);

if (!isStopping) {
  // Metro serves the web app too. `--web` would also open a browser, and exit where there is none.
  expo = spawnExpo(['start', 'dev', '--port', appPort], { DEV_API_PORT: apiPort });
  expo.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
}
