import { ApiError } from '@/lib/api/ApiError';
import { PhotoUploader } from '@/services/PhotoUploader';

const PHOTOS = [{ fileName: 'a.jpg' }, { key: 'existing' }, { fileName: 'b.jpg' }];
const UNAVAILABLE_ERROR = new ApiError({ code: 'photo_unavailable', message: 'Expired' });

const returnKeys = async (photoKeys) => photoKeys;

function createUploader() {
  const onError = jest.fn();
  const uploadPhoto = jest.fn(async (_, { onProgress }) => {
    onProgress(0.5);
    return { status: 201, body: JSON.stringify({ key: `key-${uploadPhoto.mock.calls.length}` }) };
  });
  const options = { photoFiles: { uploadPhoto }, apiUrl: 'https://dogear.test', token: 'token' };
  return { uploader: new PhotoUploader({ ...options, onError }), uploadPhoto, onError };
}

test('reports progress across all photos', async () => {
  const { uploader } = createUploader();
  const fractions = [];
  uploader.subscribe(() => fractions.push(uploader.getState()?.fraction));

  await uploader.sendWithPhotos(PHOTOS, returnKeys);

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, undefined]);
});

test('uploads only the failed photo on a retry', async () => {
  const { uploader, uploadPhoto } = createUploader();
  uploadPhoto
    .mockResolvedValueOnce({ status: 201, body: '{"key":"first"}' })
    .mockRejectedValueOnce(new Error('Aborted'));
  await expect(uploader.sendWithPhotos(PHOTOS, returnKeys)).rejects.toThrow();

  expect(await uploader.sendWithPhotos(PHOTOS, returnKeys)).toEqual(['first', 'existing', 'key-3']);
});

test('uploads again when the server no longer has a key', async () => {
  const { uploader } = createUploader();
  const sendRequest = jest.fn(returnKeys).mockRejectedValueOnce(UNAVAILABLE_ERROR);

  expect(await uploader.sendWithPhotos(PHOTOS, sendRequest)).toEqual([
    'key-3',
    'existing',
    'key-4',
  ]);
});

test('rejects when the new keys are refused too', async () => {
  const { uploader } = createUploader();
  const sendRequest = jest.fn().mockRejectedValue(UNAVAILABLE_ERROR);

  await expect(uploader.sendWithPhotos(PHOTOS, sendRequest)).rejects.toBe(UNAVAILABLE_ERROR);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('reports a proxy’s error page as an unreachable server', async () => {
  const { uploader, uploadPhoto, onError } = createUploader();
  uploadPhoto.mockResolvedValue({ status: 502, body: '<html>' });

  await expect(uploader.sendWithPhotos(PHOTOS, returnKeys)).rejects.toThrow();

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});
