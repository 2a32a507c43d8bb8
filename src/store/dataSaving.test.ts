import { getDataSavingPolicy, restoreDeviceSettings, updateDeviceSettings } from './dataSaving';

test.each([
  ['wifi', 'wifi', true],
  ['wifi', 'cellular', false],
  ['wifi', null, false],
  ['always', 'cellular', true],
  ['never', 'wifi', false],
])('autoDownload=%s on %s gives canAutoDownload=%s', (autoDownload, networkType, expected) => {
  const policy = getDataSavingPolicy({ autoDownload, lowData: false }, networkType);

  expect(policy.canAutoDownload).toBe(expected);
});

test('low-data mode allows only thumbnails, and sends smaller photos', () => {
  const policy = getDataSavingPolicy({ autoDownload: 'always', lowData: true }, 'wifi');

  expect(policy).toEqual({
    canAutoDownload: false,
    canLoadThumbnails: true,
    canAutoplay: false,
    canPrefetch: false,
    canLoadLinkImages: false,
    maxImageSidePixels: 1280,
  });
});

test('a changed setting survives a restart', async () => {
  await updateDeviceSettings(await restoreDeviceSettings(), { lowData: true });

  const restoredSettings = await restoreDeviceSettings();

  expect(restoredSettings.getState()).toEqual({ autoDownload: 'wifi', lowData: true });
});
