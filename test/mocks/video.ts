import { useState } from 'react';

export const VideoView = 'VideoView';
export const clearVideoCacheAsync = jest.fn(async () => {});

export const createVideoPlayer = jest.fn(() => ({
  status: 'readyToPlay',
  playing: false,
  currentTime: 0,
  duration: 0,
  play: jest.fn(),
  pause: jest.fn(),
  replay: jest.fn(),
  release: jest.fn(),
  replaceAsync: jest.fn(async () => {}),
  generateThumbnailsAsync: jest.fn(async () => []),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

export const useVideoPlayer = jest.fn((_source, setUpPlayer) => {
  const [player] = useState(() => {
    const createdPlayer = createVideoPlayer();
    setUpPlayer?.(createdPlayer);
    return createdPlayer;
  });
  return player;
});
