import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { createPhotoFiles } from './photoFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

let openContextCount;
let maxOpenContextCount;

/** Decodes a 48-megapixel photo, and saves a description of the result as the file's content. */
function createContext(uri) {
  let size = { width: 8064, height: 6048 };
  openContextCount += 1;
  maxOpenContextCount = Math.max(maxOpenContextCount, openContextCount);

  async function saveAsync({ format }) {
    const file = new File(Paths.cache, 'converted.jpg');
    file.write(`${format} ${size.width}x${size.height}`);
    return { uri: file.uri };
  }

  return {
    resize(nextSize) {
      size = nextSize;
      return this;
    },
    async renderAsync() {
      if (uri.includes('corrupt')) throw new Error('Cannot decode');
      return { ...size, saveAsync, release: jest.fn() };
    },
    release: () => (openContextCount -= 1),
  };
}

beforeEach(() => {
  openContextCount = 0;
  maxOpenContextCount = 0;
  ImageManipulator.manipulate.mockImplementation(createContext);
});

describe('importing', () => {
  test('stores a 48-megapixel HEIC photo as a 1600 px JPEG outside the cache', async () => {
    const photoFiles = createPhotoFiles();

    const uri = photoFiles.getPhotoUri(await photoFiles.importPhoto('file:///cache/a.heic'));

    expect(uri).toContain(Paths.document.uri);
    expect(await new File(uri).text()).toBe('jpeg 1600x1200');
  });

  test('keeps a PNG as a PNG on Android only, where a JPEG would turn transparency black', async () => {
    const photoFiles = createPhotoFiles();

    const uri = photoFiles.getPhotoUri(await photoFiles.importPhoto('file:///cache/a.png'));

    expect(await new File(uri).text()).toBe(
      Platform.select({ ios: 'jpeg 1600x1200', android: 'png 1600x1200' }),
    );
  });

  test('decodes one photo at a time', async () => {
    const photoFiles = createPhotoFiles();

    await Promise.all(['file:///a.jpg', 'file:///b.jpg'].map(photoFiles.importPhoto));

    expect(maxOpenContextCount).toBe(1);
  });

  test('continues after a photo that cannot be decoded', async () => {
    const photoFiles = createPhotoFiles();

    await expect(photoFiles.importPhoto('file:///corrupt.jpg')).rejects.toThrow('Cannot decode');

    expect(await photoFiles.importPhoto('file:///a.jpg')).toMatch(/^[\w-]+\.jpg$/);
    expect(openContextCount).toBe(0);
  });
});

test('deleting a photo is idempotent', async () => {
  const photoFiles = createPhotoFiles();
  const fileName = await photoFiles.importPhoto('file:///a.jpg');

  await photoFiles.deletePhoto(fileName);
  await photoFiles.deletePhoto(fileName);

  expect(new File(photoFiles.getPhotoUri(fileName)).exists).toBe(false);
});

describe('uploading', () => {
  function startUpload() {
    const transfer = { onProgress: jest.fn() };
    jest.spyOn(File.prototype, 'upload').mockImplementation(
      (_url, options) =>
        new Promise((resolve, reject) => {
          Object.assign(transfer, { options, respond: resolve });
          options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        }),
    );
    transfer.result = createPhotoFiles().uploadPhoto('a.jpg', {
      url: 'https://dogear.test/media',
      headers: { Authorization: 'Bearer token' },
      onProgress: transfer.onProgress,
    });
    return transfer;
  }

  test('posts the multipart field "file" with the headers', () => {
    expect(startUpload().options).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { Authorization: 'Bearer token' },
    });
  });

  test('resolves with an error response', async () => {
    const transfer = startUpload();

    transfer.respond({ status: 413, body: '{}', headers: {} });

    expect(await transfer.result).toEqual({ status: 413, body: '{}' });
  });

  test('reports progress as a fraction', () => {
    const transfer = startUpload();

    transfer.options.onProgress({ bytesSent: 50, totalBytes: 200 });

    expect(transfer.onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects after 30 seconds without progress', async () => {
    const transfer = startUpload();

    jest.advanceTimersByTime(30_000);

    await expect(transfer.result).rejects.toThrow('Aborted');
  });

  test('lets a slow upload continue while it progresses', () => {
    const { options } = startUpload();

    jest.advanceTimersByTime(29_000);
    options.onProgress({ bytesSent: 1, totalBytes: 200 });
    jest.advanceTimersByTime(29_000);

    expect(options.signal.aborted).toBe(false);
  });
});
