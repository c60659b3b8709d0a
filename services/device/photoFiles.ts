import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { fitPhotoSize, JPEG_QUALITY } from './photoSize';
import type { PhotoFiles, UploadRequest, UploadResponse } from './types';

const DIRECTORY_NAME = 'draft-photos';
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/**
 * Android's JPEG encoder turns transparency black. A photo that may have some stays a PNG, which
 * the server flattens on white. The picker names its copy after the MIME type.
 */
function getSaveFormat(uri: string): SaveFormat {
  const needsAlpha = Platform.OS === 'android' && /\.(png|webp|gif)$/i.test(uri);
  return needsAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
}

/** Decodes any format that the system reads, HEIC included, and applies its EXIF orientation. */
async function convertPhoto(uri: string, format: SaveFormat): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(fitPhotoSize(original)).renderAsync();
    nativeObjects.push(resized);
    const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function storePhoto(uri: string): Promise<string> {
  const format = getSaveFormat(uri);
  const file = await convertPhoto(uri, format);
  const fileName = `${randomUUID()}.${format === SaveFormat.PNG ? 'png' : 'jpg'}`;
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await file.move(getPhotoFile(fileName));
  return fileName;
}

async function uploadPhoto(fileName: string, request: UploadRequest): Promise<UploadResponse> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), UPLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();
  try {
    const { status, body } = await getPhotoFile(fileName).upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: fileName.endsWith('.png') ? 'image/png' : 'image/jpeg',
      headers: request.headers,
      // The default iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      signal: controller.signal,
      onProgress({ bytesSent, totalBytes }) {
        clearTimeout(timer);
        timer = startTimer();
        if (totalBytes > 0) request.onProgress(Math.min(1, bytesSent / totalBytes));
      },
    });
    return { status, body };
  } finally {
    clearTimeout(timer);
  }
}

export function createPhotoFiles(): PhotoFiles {
  // A decoded 48-megapixel photo takes about 190 MB, so imports run one at a time.
  let previousImport: Promise<unknown> = Promise.resolve();

  return {
    importPhoto(uri) {
      const currentImport = previousImport.then(() => storePhoto(uri));
      previousImport = currentImport.catch(() => undefined);
      return currentImport;
    },
    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
    async deletePhoto(fileName) {
      const file = getPhotoFile(fileName);
      if (file.exists) file.delete();
    },
    uploadPhoto,
  };
}
