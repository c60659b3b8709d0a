import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

import type { AppConfig } from './types';

/** Reads a string that the Expo config put in `extra` at build time. */
export function getExtraValue(name: string): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string') throw new Error(`extra.${name} is missing from the Expo config`);
  return value;
}

export function createAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    universityDomain: getExtraValue('universityDomain'),
    // createURL gives `dogear:///` in a release, and the dev server's URL in Expo Go or a browser.
    linkPrefixes: ['dogear://', createURL('/'), apiUrl],
  };
}
