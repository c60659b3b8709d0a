import type { PhotoSource } from '@/services/device/types';

export function isPermissionDenied(source: PhotoSource): boolean {
  return localStorage.getItem(`dev.permission.${source}`) === 'denied';
}
