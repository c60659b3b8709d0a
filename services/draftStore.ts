import { randomUUID } from 'expo-crypto';

import {
  EMPTY_FORM_VALUES,
  getPhotoFileNames,
  isFormEmpty,
  type ListingFormValues,
} from '@/lib/listingForm';
import type { PhotoFiles } from '@/services/device/types';
import type { AccountStorage } from '@/services/storage/AccountStorage';

const DRAFT_KEY = 'draft.v1';

export interface Draft {
  /** Idempotency key of every attempt to publish this draft. */
  clientId: string;
  values: ListingFormValues;
}

export function createDraft(): Draft {
  return { clientId: randomUUID(), values: EMPTY_FORM_VALUES };
}

export function readDraft(storage: AccountStorage): Promise<Draft | undefined> {
  return storage.read<Draft>(DRAFT_KEY);
}

export function saveDraft(storage: AccountStorage, draft: Draft): Promise<void> {
  return isFormEmpty(draft.values) ? storage.remove(DRAFT_KEY) : storage.write(DRAFT_KEY, draft);
}

export async function hasDraft(storage: AccountStorage): Promise<boolean> {
  return (await readDraft(storage)) !== undefined;
}

/** Removes the draft and its photo files. */
export async function deleteDraft(storage: AccountStorage, photoFiles: PhotoFiles): Promise<void> {
  const draft = await readDraft(storage);
  await storage.remove(DRAFT_KEY);
  await deletePhotoFiles(photoFiles, getPhotoFileNames(draft?.values.photos ?? []));
}

/** Never rejects: a file that cannot be deleted must not fail a publish or a sign-out. */
export async function deletePhotoFiles(photoFiles: PhotoFiles, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => photoFiles.deletePhoto(fileName)));
}
