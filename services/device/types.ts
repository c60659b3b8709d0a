import type { ComponentType, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** `undetermined` means that a request can still show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  universityDomain: string;
  /** URL prefixes that open the app: its scheme and its universal-link origin. */
  linkPrefixes: string[];
}

/** Encrypted key-value storage for session tokens. */
export interface TokenStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type NotificationTarget = { conversationId: string } | { listingId: string };

export interface PushDevice {
  deviceToken: string;
  platform: 'ios' | 'android';
}

export interface PushClient {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when the device cannot receive pushes. */
  getDevice(): Promise<PushDevice | null>;
  addDeviceListener(listener: (device: PushDevice) => void): Unsubscribe;
  /** Reports each tap exactly once, including the tap that launched the app. */
  addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Removes delivered notifications for `target`, or all of them when it is omitted. */
  dismissNotifications(target?: NotificationTarget): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the URIs of a pick during which Android killed the app. */
  takePendingPhotos(): Promise<string[]>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Draft photos, addressed by relative file name because iOS container paths change. */
export interface PhotoFiles {
  /** Stores a copy of `uri`, at most 1600 px on its longer side, and returns its file name. */
  importPhoto(uri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  deletePhoto(fileName: string): Promise<void>;
  /** Posts the photo as the multipart field `file`. Rejects only on a transport error. */
  uploadPhoto(fileName: string, request: UploadRequest): Promise<UploadResponse>;
}

export interface BarcodeCameraProps {
  onScan(barcode: string): void;
}

export interface BarcodeScanner {
  requestPermission(): Promise<PermissionStatus>;
  /** Camera preview that fills its parent and reports every barcode that it reads. */
  Camera: ComponentType<BarcodeCameraProps>;
}

/** Shown while mounted: a dialog on Android, an inline control on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
  /** Called when a dialog closes; the parent then unmounts the picker. */
  onClose(): void;
}

/** Everything that only a phone has. Each entry point passes its own set to `<App>`. */
export interface Services {
  config: AppConfig;
  tokenStore: TokenStore;
  pushClient: PushClient;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  barcodeScanner: BarcodeScanner;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
