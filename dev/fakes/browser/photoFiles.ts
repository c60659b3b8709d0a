import { fitPhotoSize, JPEG_QUALITY } from '@/services/device/photoSize';
import type { PhotoFiles } from '@/services/device/types';

const UPLOAD_TIMEOUT_MS = 60_000;

function getStorageKey(fileName: string): string {
  return `dev.photo.${fileName}`;
}

function getPhotoUri(fileName: string): string {
  return localStorage.getItem(getStorageKey(fileName)) ?? 'data:,';
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function convertToJpegDataUrl(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const canvas = Object.assign(document.createElement('canvas'), fitPhotoSize(bitmap));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The 2D canvas context is unavailable');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Photos are data URLs in localStorage, because `getPhotoUri` is synchronous. */
export const photoFiles: PhotoFiles = {
  async importPhoto(uri) {
    const fileName = `${crypto.getRandomValues(new Uint32Array(2)).join('-')}.jpg`;
    localStorage.setItem(getStorageKey(fileName), await convertToJpegDataUrl(uri));
    return fileName;
  },
  getPhotoUri,
  deletePhoto: async (fileName) => localStorage.removeItem(getStorageKey(fileName)),
  async uploadPhoto(fileName, { url, headers, onProgress }) {
    const form = new FormData();
    form.append('file', await readBlob(getPhotoUri(fileName)), fileName);

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.timeout = UPLOAD_TIMEOUT_MS;
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.ontimeout = ({ type }) =>
        reject(new Error(`Upload to ${url} failed: ${type}`));
      request.send(form);
    });
  },
};
