import { useState } from 'react';
import { View } from 'react-native';

export const VideoView = View;

export function useVideoPlayer() {
  const [player] = useState(() => ({
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }));
  return player;
}
