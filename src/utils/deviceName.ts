import { modelName, osName } from 'expo-device';

/** Returns the label of this device in the list of signed-in devices: "Pixel 8 · Android". */
export function getDeviceName(): string | null {
  return [modelName, osName].filter(Boolean).join(' · ') || null;
}
