import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { Services } from '@/services/services';
import { NativeBarcodeScannerView } from './barcode-scanner';
import { deviceCamera, NativeCameraView } from './camera';
import { openDirections } from './directions';
import { deviceFilePicker } from './file-picker';
import { deviceFileSharer } from './file-sharer';
import { deviceFiles } from './files';
import { deviceImageCache } from './image-cache';
import { deviceImages } from './images';
import { deviceLocation } from './location';
import { NativeMapView } from './map';
import { deviceMediaUploader } from './media-uploader';
import { createNetworkMonitor } from './network';
import { deviceSecureStorage } from './secure-storage';
import { deviceVideos, NativeVideoPlayer } from './video';
import { NativeWebView } from './web-view';

export function createDeviceServices(
  apiUrl: string,
): Omit<Services, 'apiUrl' | 'fetch' | 'authClient' | 'notificationChannel'> {
  // Mounting a map on Android without an API key crashes the app.
  const hasMapProvider =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    // A named store is SQLite, with atomic `setMany`. The default export is neither.
    storage: createAsyncStorage('field-visit'),
    secureStorage: deviceSecureStorage,
    files: deviceFiles,
    fileSharer: deviceFileSharer,
    filePicker: deviceFilePicker,
    mediaUploader: deviceMediaUploader,
    network: createNetworkMonitor(apiUrl),
    location: deviceLocation,
    camera: deviceCamera,
    images: deviceImages,
    videos: deviceVideos,
    imageCache: deviceImageCache,
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    listLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    openAppSettings: () => Linking.openSettings(),
    openDirections,
    CameraView: NativeCameraView,
    VideoPlayer: NativeVideoPlayer,
    BarcodeScannerView: NativeBarcodeScannerView,
    WebView: NativeWebView,
    MapView: hasMapProvider ? NativeMapView : null,
  };
}
