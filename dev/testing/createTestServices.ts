import { createElement, useEffect } from 'react';
import { TextInput, View } from 'react-native';

import { createTapEmitter } from '@/dev/fakes/createTapEmitter';
import type {
  BarcodeCameraProps,
  DateTimePickerProps,
  NotificationTarget,
  PermissionStatus,
  PhotoFiles,
  PhotoSource,
  PushClient,
  PushDevice,
  Services,
} from '@/services/device/types';

/** Plain state that a test arranges before acting and reads afterwards. */
export interface TestDeviceState {
  permissions: Record<PhotoSource | 'notifications', PermissionStatus>;
  /** The user's answer to a system prompt for an `undetermined` permission. */
  promptAnswer: 'granted' | 'denied';
  /** What the photo picker returns; an empty list cancels it. */
  pickedPhotoUris: string[];
  /** Photos picked before Android killed the app. */
  pendingPhotoUris: string[];
  /** Source URI of each imported photo, by file name. */
  photos: Map<string, string>;
  tokens: Map<string, string>;
  pushDevice: PushDevice | null;
  badgeCount: number;
  dismissedTargets: (NotificationTarget | 'all')[];
  openSettingsCount: number;
  sharedTexts: string[];
}

/** In-memory `Services` for screen tests. Wrap calls to the `device` functions in `act`. */
export function createTestServices() {
  const state: TestDeviceState = {
    permissions: { camera: 'granted', library: 'granted', notifications: 'granted' },
    promptAnswer: 'granted',
    pickedPhotoUris: ['file:///picker/photo.jpg'],
    pendingPhotoUris: [],
    photos: new Map(),
    tokens: new Map(),
    pushDevice: { deviceToken: 'test-device-token', platform: 'ios' },
    badgeCount: 0,
    dismissedTargets: [],
    openSettingsCount: 0,
    sharedTexts: [],
  };
  const tapEmitter = createTapEmitter();
  const deviceListeners = new Set<(device: PushDevice) => void>();
  const camera = createProbe<BarcodeCameraProps>('Barcode camera');
  const picker = createProbe<DateTimePickerProps>('Date and time picker');

  async function requestPermission(name: keyof TestDeviceState['permissions']) {
    if (state.permissions[name] === 'undetermined') state.permissions[name] = state.promptAnswer;
    return state.permissions[name];
  }

  const pushClient: PushClient = {
    getPermission: async () => state.permissions.notifications,
    requestPermission: () => requestPermission('notifications'),
    getDevice: async () => state.pushDevice,
    addDeviceListener(listener) {
      deviceListeners.add(listener);
      return () => void deviceListeners.delete(listener);
    },
    addTapListener: tapEmitter.addTapListener,
    async setBadgeCount(count) {
      state.badgeCount = count;
    },
    dismissNotifications: async (target) => void state.dismissedTargets.push(target ?? 'all'),
  };

  const services: Services = {
    config: {
      apiUrl: 'https://dogear.test',
      universityDomain: 'example.edu',
      linkPrefixes: ['dogear://', 'https://dogear.test'],
    },
    tokenStore: {
      getItem: async (key) => state.tokens.get(key) ?? null,
      setItem: async (key, value) => void state.tokens.set(key, value),
      removeItem: async (key) => void state.tokens.delete(key),
    },
    pushClient,
    photoPicker: {
      async pickPhotos(source, maxCount) {
        if ((await requestPermission(source)) !== 'granted') return { status: 'denied' };
        const uris = state.pickedPhotoUris.slice(0, maxCount);
        return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
      },
      takePendingPhotos: async () => state.pendingPhotoUris.splice(0),
    },
    photoFiles: createTestPhotoFiles(state.photos),
    barcodeScanner: { requestPermission: () => requestPermission('camera'), Camera: camera.Probe },
    DateTimePicker: picker.Probe,
    SheetTextInput: TextInput,
    async openSettings() {
      state.openSettingsCount += 1;
    },
    shareText: async (text) => void state.sharedTexts.push(text),
  };

  const device = Object.assign(state, {
    /** Before the app mounts, this is the tap that launches it. */
    fireTap: tapEmitter.fireTap,
    rotateDeviceToken(deviceToken: string) {
      const pushDevice: PushDevice = { deviceToken, platform: 'ios' };
      state.pushDevice = pushDevice;
      deviceListeners.forEach((listener) => listener(pushDevice));
    },
    scanBarcode: (barcode: string) => camera.getProps().onScan(barcode),
    pickDate(value: Date) {
      const { onChange, onClose } = picker.getProps();
      onChange(value);
      onClose();
    },
  });

  return { services, device };
}

export type TestDevice = ReturnType<typeof createTestServices>['device'];

function createTestPhotoFiles(photos: Map<string, string>): PhotoFiles {
  let importCount = 0;
  return {
    async importPhoto(uri) {
      importCount += 1;
      const fileName = `photo-${importCount}.jpg`;
      photos.set(fileName, uri);
      return fileName;
    },
    getPhotoUri: (fileName) => `file:///draft-photos/${fileName}`,
    deletePhoto: async (fileName) => void photos.delete(fileName),
    async uploadPhoto(fileName, { url, headers, onProgress }) {
      const body = new FormData();
      body.append('file', fileName);
      const response = await fetch(url, { method: 'POST', headers, body });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };
}

/** A labelled placeholder component that exposes its props while it is mounted. */
function createProbe<Props>(label: string) {
  let mountedProps: Props | null = null;

  function setMountedProps(props: Props | null) {
    mountedProps = props;
  }

  function Probe(props: Props) {
    useEffect(() => {
      setMountedProps(props);
      return () => setMountedProps(null);
    }, [props]);
    return createElement(View, { accessibilityLabel: label });
  }

  function getProps(): Props {
    if (!mountedProps) throw new Error(`"${label}" is not mounted`);
    return mountedProps;
  }

  return { Probe, getProps };
}
