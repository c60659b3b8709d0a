import type { PhotoPicker } from '@/services/device/types';

import { isPermissionDenied } from './isPermissionDenied';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple, hidden: true });
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (isPermissionDenied(source)) return { status: 'denied' };
    const files = await chooseFiles(source === 'library');
    const uris = files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  },
  takePendingPhotos: async () => [],
};
