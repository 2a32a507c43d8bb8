import { useState } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: 'readyToPlay',
    duration: 0,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  }));
  return player;
}
