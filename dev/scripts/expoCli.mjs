// @ts-check
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/**
 * Starts the Expo CLI offline, as a direct child so that it receives signals.
 * @param {string[]} args
 * @param {Record<string, string>} environment
 */
export function spawnExpo(args, environment) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
