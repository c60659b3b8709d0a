import { createAppConfig, getExtraValue } from '@/services/device/appConfig';
import type { AppConfig } from '@/services/device/types';

/** The dev server runs on the machine that served the bundle, so a phone needs no setting. */
export function createDevConfig(bundleUrl: string): AppConfig {
  return createAppConfig(`http://${new URL(bundleUrl).hostname}:${getExtraValue('apiPort')}`);
}
