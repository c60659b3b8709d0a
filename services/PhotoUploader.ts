import {
  type ApiError,
  createUnreachableError,
  hasErrorCode,
  parseErrorBody,
} from '@/lib/api/ApiError';
import { getAuthorizationHeaders } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { type FormPhoto, getPhotoFileNames } from '@/lib/listingForm';
import { Store } from '@/lib/Store';
import type { PhotoFiles } from '@/services/device/types';

interface UploadProgress {
  /** Starts at 1, and counts only the photos that still need an upload. */
  photoNumber: number;
  photoCount: number;
  /** Of all photos together, from 0 to 1. */
  fraction: number;
}

interface PhotoUploaderOptions {
  photoFiles: PhotoFiles;
  apiUrl: string;
  token: string;
  onError(error: ApiError): void;
}

/** Uploads one form's photos, each only once across retries. The state is null between uploads. */
export class PhotoUploader extends Store<UploadProgress | null> {
  private readonly keysByFileName = new Map<string, string>();

  constructor(private readonly options: PhotoUploaderOptions) {
    super(null);
  }

  /** Calls `sendRequest` with the keys of `photos`, and again with new keys if those expired. */
  async sendWithPhotos<Result>(
    photos: FormPhoto[],
    sendRequest: (photoKeys: string[]) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await sendRequest(await this.uploadPhotos(photos));
    } catch (error) {
      if (!hasErrorCode(error, 'photo_unavailable')) {
        throw error;
      }
      this.keysByFileName.clear();
      return sendRequest(await this.uploadPhotos(photos));
    }
  }

  private async uploadPhotos(photos: FormPhoto[]): Promise<string[]> {
    const fileNames = getPhotoFileNames(photos).filter((name) => !this.keysByFileName.has(name));
    const photoCount = fileNames.length;
    try {
      for (const [index, fileName] of fileNames.entries()) {
        const reportProgress = (fraction: number) =>
          this.setState({
            photoNumber: index + 1,
            photoCount,
            fraction: (index + fraction) / photoCount,
          });
        reportProgress(0);
        this.keysByFileName.set(fileName, await this.uploadPhoto(fileName, reportProgress));
      }
    } finally {
      this.setState(null);
    }
    return photos.flatMap((photo) =>
      'key' in photo ? photo.key : (this.keysByFileName.get(photo.fileName) ?? []),
    );
  }

  private async uploadPhoto(fileName: string, onProgress: (fraction: number) => void) {
    const { photoFiles, apiUrl, token } = this.options;
    const { status, body } = await photoFiles
      .uploadPhoto(fileName, {
        url: `${apiUrl}/media`,
        headers: getAuthorizationHeaders(token),
        onProgress,
      })
      .catch((cause: unknown) => this.rejectWith(createUnreachableError(cause)));

    if (status >= 300) {
      this.rejectWith(parseErrorBody(body));
    }
    return (JSON.parse(body) as Schemas['Upload']).key;
  }

  private rejectWith(error: ApiError): never {
    this.options.onError(error);
    throw error;
  }
}
