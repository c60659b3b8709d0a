// @ts-check
// Exports the production bundles, and fails if one exceeds the size budget or holds dev code.
import { once } from 'node:events';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnExpo } from './expoCli.mjs';

const PLATFORMS = ['ios', 'android'];
const BUDGET_BYTES = 5_800_000;
/** Source map paths are relative to the workspace root and start with a slash. */
const ENTRY_SOURCE = '/index.ts';
const DEV_SOURCE_PREFIX = '/dev/';

/** @param {string} filePath */
async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/**
 * Exports with `exportArgs` and calls `checkBundle` for each platform.
 * @param {string[]} exportArgs
 * @param {(platform: string, bundlePath: string) => Promise<void>} checkBundle
 */
async function checkExport(exportArgs, checkBundle) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dogear-bundles-'));
  try {
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const expo = spawnExpo(
      ['export', ...platformArgs, ...exportArgs, '--output-dir', outputDirectory],
      { API_URL: 'https://books.example.edu', UNIVERSITY_DOMAIN: 'example.edu' },
    );
    const [exitCode] = await once(expo, 'exit');
    if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

    const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
    for (const platform of PLATFORMS) {
      await checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 */
async function checkSize(platform, bundlePath) {
  const { size } = await stat(bundlePath);
  if (size >= BUDGET_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the budget is ${BUDGET_BYTES}`);
  }
  console.log(`${platform}: ${size} of ${BUDGET_BYTES} bytes`);
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 */
async function checkSources(platform, bundlePath) {
  /** @type {{ sources: string[] }} */
  const { sources } = await readJson(`${bundlePath}.map`);
  // Without this check, a change of the path format would hide every dev module.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev modules: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

// The budget is for a plain export: `--source-maps` moves debug information out of the bytecode.
await checkExport([], checkSize);
await checkExport(['--source-maps'], checkSources);
