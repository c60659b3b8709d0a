import type { PhotoFiles } from '@/services/device/types';
import { deletePhotoFiles } from '@/services/draftStore';
import type { AccountStorage } from '@/services/storage/AccountStorage';

const EDIT_PHOTOS_KEY = 'editPhotos.v1';

/** Records the files of the open edit, so that the next launch can delete them after a kill. */
export function recordEditPhotos(storage: AccountStorage, fileNames: string[]): Promise<void> {
  return storage.write(EDIT_PHOTOS_KEY, fileNames);
}

/** Deletes the recorded files and the record. Resolves to whether an edit was recorded. */
export async function deleteEditPhotos(
  storage: AccountStorage,
  photoFiles: PhotoFiles,
): Promise<boolean> {
  const fileNames = await storage.read<string[]>(EDIT_PHOTOS_KEY);
  if (fileNames === undefined) {
    return false;
  }
  await deletePhotoFiles(photoFiles, fileNames);
  await storage.remove(EDIT_PHOTOS_KEY);
  return true;
}
