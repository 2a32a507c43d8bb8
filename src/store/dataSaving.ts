import { createStore, type StoreApi } from 'zustand';

import type { NetworkType } from '@/adapters/network';
import { MAX_IMAGE_SIDE_PIXELS } from '@/constants/limits.generated';
import { deviceStorage } from '@/sync/storage';

const STORAGE_KEY = 'dataSaving';
const MAX_LOW_DATA_IMAGE_SIDE_PIXELS = 1280;

/** They describe the phone's data plan, so they outlive a sign-out. */
export interface DeviceSettings {
  autoDownload: 'wifi' | 'always' | 'never';
  lowData: boolean;
}

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

export interface DataSavingPolicy {
  /** Photos, videos, voice notes and files download without a tap. */
  canAutoDownload: boolean;
  canLoadThumbnails: boolean;
  canAutoplay: boolean;
  canPrefetch: boolean;
  canLoadLinkImages: boolean;
  /** The longest side of a photo that this device uploads. */
  maxImageSidePixels: number;
}

export function getDataSavingPolicy(
  { autoDownload, lowData }: DeviceSettings,
  networkType: NetworkType | null,
): DataSavingPolicy {
  const isNetworkAllowed =
    autoDownload === 'always' || (autoDownload === 'wifi' && networkType === 'wifi');
  const canAutoDownload = isNetworkAllowed && !lowData;
  const canLoadThumbnails = autoDownload !== 'never';
  return {
    canAutoDownload,
    canLoadThumbnails,
    canAutoplay: !lowData,
    canPrefetch: canAutoDownload,
    canLoadLinkImages: canLoadThumbnails && !lowData,
    maxImageSidePixels: lowData ? MAX_LOW_DATA_IMAGE_SIDE_PIXELS : MAX_IMAGE_SIDE_PIXELS,
  };
}

export async function restoreDeviceSettings(): Promise<DeviceSettingsStore> {
  const storedSettings = await deviceStorage.readValue<DeviceSettings>(STORAGE_KEY);
  return createStore<DeviceSettings>(() => ({
    autoDownload: 'wifi',
    lowData: false,
    ...storedSettings,
  }));
}

/** Rejects, and changes nothing, if the settings cannot be stored. */
export async function updateDeviceSettings(
  store: DeviceSettingsStore,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await deviceStorage.writeValue(STORAGE_KEY, { ...store.getState(), ...changes });
  store.setState(changes);
}
