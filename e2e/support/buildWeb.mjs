// @ts-check
// Exports the dev entry to dev/dist, pointed at the server that Playwright starts.
import addresses from './addresses.js';
import { spawnExpo } from '../../dev/scripts/expoCli.mjs';

const environment = { DEV_API_PORT: String(addresses.apiPort), UNIVERSITY_DOMAIN: 'example.edu' };
spawnExpo(['export', 'dev', '--platform', 'web'], environment).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
