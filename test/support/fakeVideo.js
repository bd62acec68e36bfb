import { useState } from 'react';

export { View as VideoView } from 'react-native';

export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 0,
    play: jest.fn(),
    pause: jest.fn(),
    replay: jest.fn(),
    seekBy: jest.fn(),
    addListener: () => ({ remove() {} }),
  }));
  return player;
}
