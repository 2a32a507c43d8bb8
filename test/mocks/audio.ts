import { createPermissionRequestMock } from './permissions';

export const RecordingPresets = { HIGH_QUALITY: {} };
export const getRecordingPermissionsAsync = createPermissionRequestMock();
export const requestRecordingPermissionsAsync = createPermissionRequestMock();

export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  pause: jest.fn(),

  remove: jest.fn(),
  release: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setPlaybackRate: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

/** A test sets `status` to stand in for the passing of time or for an interruption. */
export const recorder = {
  uri: 'file:///cache/recording.m4a',
  status: { isRecording: false, durationMillis: 0 },
  prepareToRecordAsync: async () => {},
  record: () => void (recorder.status = { isRecording: true, durationMillis: 0 }),
  stop: async () => void (recorder.status = { isRecording: false, durationMillis: 0 }),
  getStatus: () => recorder.status,
};

export const useAudioRecorder = () => recorder;
