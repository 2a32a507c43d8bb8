import { useState } from 'react';

import { createPermissionRequestMock } from './permissions';

export const RecordingPresets = { HIGH_QUALITY: {}, LOW_QUALITY: {} };
export const getRecordingPermissionsAsync = createPermissionRequestMock();
export const requestRecordingPermissionsAsync = createPermissionRequestMock();
export const AudioModule = { getRecordingPermissionsAsync, requestRecordingPermissionsAsync };
export const setAudioModeAsync = jest.fn(async () => {});

export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  seekTo: jest.fn(async () => {}),
  setPlaybackRate: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function createAudioRecorder() {
  return {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    getStatus: jest.fn(() => ({ isRecording: false, durationMillis: 0 })),
  };
}

export const useAudioPlayer = jest.fn(() => useState(createAudioPlayer)[0]);
export const useAudioPlayerStatus = jest.fn(() => ({
  isLoaded: true,
  playing: false,
  didJustFinish: false,
  currentTime: 0,
  duration: 0,
}));
export const useAudioRecorder = jest.fn(() => useState(createAudioRecorder)[0]);
export const useAudioRecorderState = jest.fn((recorder) => recorder.getStatus());
